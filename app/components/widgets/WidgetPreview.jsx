import { StyleSheet, View } from 'react-native';

import { FAMILIES } from '../../domain/widgets/widgetConfig';

import { HomeLayout } from './HomeLayouts';
import { LockLayout } from './LockLayouts';
import { WIDGET_SIZES } from './widgetSizes';

/** Draws a snapshot as the extension does, at `scale` times the widget's size. */
export function WidgetPreview({ snapshot, scale = 1, isStale = false, style }) {
  const { width, height } = WIDGET_SIZES[snapshot.family];
  const status = isStale ? snapshot.staleStatus : snapshot.status;
  const Layout = FAMILIES[snapshot.family].isLockScreen ? LockLayout : HomeLayout;
  return (
    <View
      accessible
      role="img"
      aria-label={status.accessibilityText}
      style={[
        styles.frame,
        { width: width * scale, height: height * scale, borderRadius: 22 * scale },
        style,
      ]}
    >
      <View style={{ position: 'absolute', width, height, transform: [{ scale }] }}>
        <Layout snapshot={snapshot} status={status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
