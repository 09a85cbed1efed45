import { useWindowDimensions } from 'react-native';

import { Wallpaper } from '../../components/widgets/Wallpaper';
import { WidgetPreview } from '../../components/widgets/WidgetPreview';
import { WIDGET_SIZES } from '../../components/widgets/widgetSizes';
import { useTheme } from '../../context/ThemeContext';
import { FAMILIES } from '../../domain/widgets/widgetConfig';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSnapshots } from '../../hooks/useSnapshots';

const PADDING = 11;
const MAX_SCALE = 1.25;

/** The live preview. On a phone it takes a share of the height, and less with the keyboard up. */
export function EditorPreview({ config }) {
  const { hasTwoPanes } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [size, onLayout] = useLayoutSize();
  const snapshot = useSnapshots([config]).snapshots?.[0];
  const family = snapshot?.family ?? config.family;
  const widgetSize = WIDGET_SIZES[family];

  const heightShare = isKeyboardVisible ? 0.14 : family === 'large' ? 0.3 : 0.212;
  const scale = Math.min(
    (size.width - 2 * PADDING) / widgetSize.width,
    (size.height - 2 * PADDING) / widgetSize.height,
    MAX_SCALE,
  );
  return (
    <Wallpaper
      isLockScreen={FAMILIES[family].isLockScreen}
      onLayout={onLayout}
      style={hasTwoPanes ? { flex: 1 } : { height: windowHeight * heightShare }}
    >
      {snapshot && scale > 0 && <WidgetPreview snapshot={snapshot} scale={scale} />}
    </Wallpaper>
  );
}
