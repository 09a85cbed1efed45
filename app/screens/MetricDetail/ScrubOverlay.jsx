import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const HORIZONTAL_ACTIVATION = 6;
const VERTICAL_FAILURE = 12;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Selects the point under a finger. Only a mostly horizontal drag starts it, so a vertical one
 * still scrolls. A tap pins a point, and a second tap releases it. VoiceOver steps through them.
 */
export function ScrubOverlay({ width, pointCount, selectedIndex, label, valueText, onSelect }) {
  const clampIndex = (index) => Math.max(0, Math.min(pointCount - 1, index));
  const getIndex = ({ x }) => clampIndex(Math.floor((x / width) * pointCount));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-HORIZONTAL_ACTIVATION, HORIZONTAL_ACTIVATION])
    .failOffsetY([-VERTICAL_FAILURE, VERTICAL_FAILURE])
    .onStart((event) => onSelect(getIndex(event)))
    .onUpdate((event) => onSelect(getIndex(event)))
    .onEnd(() => onSelect(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(HORIZONTAL_ACTIVATION)
    .onStart((event) => onSelect(getIndex(event) === selectedIndex ? null : getIndex(event)));

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const step = actionName === 'increment' ? 1 : -1;
    onSelect(selectedIndex === null ? pointCount - 1 : clampIndex(selectedIndex + step));
  }

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.overlay, { width }]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
