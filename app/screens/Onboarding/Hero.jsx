import { StyleSheet, View } from 'react-native';

import { WidgetPreview } from '../../components/widgets/WidgetPreview';
import { SHADOWS } from '../../constants/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';

import { HERO_SNAPSHOTS } from './heroSnapshots';

const ARTWORK_SIZE = 350;
const MAX_SCALE = 1.25;

/** Three widgets, as large as the space that the text and buttons leave. */
export function Hero() {
  const [{ width, height }, onLayout] = useLayoutSize();
  const scale = Math.min(width / ARTWORK_SIZE, height / ARTWORK_SIZE, MAX_SCALE);
  return (
    <View style={styles.hero} onLayout={onLayout} aria-hidden>
      {scale > 0 && (
        <View style={[styles.artwork, { gap: 16 * scale }]}>
          <View style={[styles.row, { gap: 14 * scale }]}>
            <WidgetPreview
              snapshot={HERO_SNAPSHOTS.left}
              scale={scale}
              style={[styles.widget, styles.left]}
            />
            <WidgetPreview
              snapshot={HERO_SNAPSHOTS.right}
              scale={scale}
              style={[styles.widget, styles.right]}
            />
          </View>
          <WidgetPreview
            snapshot={HERO_SNAPSHOTS.bottom}
            scale={scale * 0.98}
            style={styles.widget}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: 170, maxHeight: ARTWORK_SIZE * MAX_SCALE + 24 },
  artwork: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row' },
  widget: { boxShadow: SHADOWS.floating },
  left: { transform: [{ rotate: '-4deg' }, { translateY: 2 }] },
  right: { transform: [{ rotate: '4deg' }, { translateY: -2 }] },
});
