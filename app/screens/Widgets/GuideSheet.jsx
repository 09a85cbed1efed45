import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomSheet } from '../../components/common/BottomSheet';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StepList } from '../../components/common/StepList';

import { GuideIllustration } from './GuideIllustration';

const SCREEN_LABELS = { home: 'Home Screen', lock: 'Lock Screen' };

const STEPS = {
  home: [
    'Touch and hold an empty part of the Home Screen.',
    'Tap *Edit* or *+*, then *Add Widget*, and choose *Takings* and a size.',
    'Hold the widget, tap *Edit Widget*, and pick a *Style* that you saved in that size.',
  ],
  lock: [
    'Touch and hold the Lock Screen, then tap *Customize*.',
    'Tap the area above or below the clock, and choose *Takings*.',
    'Tap the widget, and pick a *Style* that you saved in that shape.',
  ],
};

export function GuideSheet({ isVisible, onClose }) {
  const [screen, setScreen] = useState('home');
  return (
    <BottomSheet isVisible={isVisible} title="How to add a widget" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <SegmentedControl
          label="Screen"
          labels={SCREEN_LABELS}
          value={screen}
          onChange={setScreen}
        />
        <GuideIllustration isLockScreen={screen === 'lock'} />
        <StepList steps={STEPS[screen]} />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16 },
});
