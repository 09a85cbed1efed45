import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Skeleton } from '../../components/common/Skeleton';
import { Touchable } from '../../components/common/Touchable';
import { Wallpaper } from '../../components/widgets/Wallpaper';
import { WidgetPreview } from '../../components/widgets/WidgetPreview';
import { WIDGET_SIZES } from '../../components/widgets/widgetSizes';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { FAMILIES } from '../../domain/widgets/widgetConfig';
import { useLayoutSize } from '../../hooks/useLayoutSize';

const GAP = WIDGET_SIZES.medium.width - 2 * WIDGET_SIZES.small.width;
const MAX_SCALE = 1.3;
const LOCK_TILE_HEIGHT = 96;
const MIN_ONE_LINE_TITLE_WIDTH = 150;

function Tile({ snapshot, scale, actionLabel, onPress }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { family, title, subtitle } = snapshot;
  const isHalfWidth = family === 'small' || family === 'circular';
  const width = Math.floor(WIDGET_SIZES[isHalfWidth ? 'small' : 'medium'].width * scale);
  return (
    <Touchable
      label={`${actionLabel} ${title}, ${subtitle}`}
      accessibilityHint={snapshot.status.accessibilityText}
      onPress={onPress}
      style={{ width: isLargeText ? '100%' : width }}
    >
      {FAMILIES[family].isLockScreen ? (
        <Wallpaper isLockScreen style={{ width, height: LOCK_TILE_HEIGHT * scale }}>
          <WidgetPreview snapshot={snapshot} scale={scale} />
        </Wallpaper>
      ) : (
        <WidgetPreview snapshot={snapshot} scale={scale} style={styles.outline} />
      )}
      <View style={styles.caption}>
        <AppText variant="secondary" weight="semiBold">
          {isLargeText || width < MIN_ONE_LINE_TITLE_WIDTH ? title.replace(' · ', '\n') : title}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Live previews in a grid of medium-widget columns. `snapshots` is undefined while they load. */
export function WidgetGallery({ snapshots, actionLabel, onPress }) {
  const styles = useStyles();

  const [{ width }, onLayout] = useLayoutSize();
  const columnWidth = WIDGET_SIZES.medium.width + GAP;
  const columnCount = Math.max(1, Math.round(width / columnWidth));
  const scale = Math.min((width - 1) / (columnCount * columnWidth - GAP), MAX_SCALE);
  return (
    <View style={[styles.grid, { columnGap: Math.max(0, GAP * scale) }]} onLayout={onLayout}>
      {!snapshots && <Skeleton height={WIDGET_SIZES.medium.height} radius={22} />}
      {width > 0 &&
        snapshots?.map((snapshot, index) => (
          <Tile
            key={snapshot.configId || index}
            snapshot={snapshot}
            scale={scale}
            actionLabel={actionLabel}
            onPress={() => onPress(snapshot, index)}
          />
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 14 },
  // A widget in the screen's own colour would otherwise have no edge.
  outline: { boxShadow: `0px 0px 0px 1px ${colors.strongBorder}` },
  caption: { marginTop: 6, marginHorizontal: 4 },
}));
