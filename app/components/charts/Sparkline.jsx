import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { getAverageExtent } from '../../domain/series';
import { useLayoutSize } from '../../hooks/useLayoutSize';

import { AreaLine } from './AreaLine';

const HEIGHT = 34;
const INSET = 4;

/** The shape of `values`, which are null where days are missing. Its card speaks for it. */
export function Sparkline({ values, isAverage }) {
  const { colors } = useTheme();
  const [{ width }, onLayout] = useLayoutSize();
  const getX = scaleLinear([0, values.length - 1], [INSET, width - INSET]);
  // Stubs sit at zero, so a series with gaps is drawn from zero too.
  const [low, high] = (isAverage ? getAverageExtent : extent)(values.map((value) => value ?? 0));
  const getY = scaleLinear([low, high === 0 && low === 0 ? 1 : high], [HEIGHT - 2 * INSET, INSET]);
  const points = values.map((value, index) => ({
    x: getX(index),
    y: value === null ? null : getY(value),
  }));
  const isLastPointAlone = (values.at(-2) ?? null) === null;
  return (
    <View style={styles.sparkline} onLayout={onLayout} aria-hidden>
      {width > 0 && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <AreaLine
            points={points}
            width={width}
            baseY={HEIGHT}
            color={colors.accent}
            stubPaint={{ fill: colors.mutedFill }}
            strokeWidth={2}
            markerIndex={isLastPointAlone ? values.length - 1 : undefined}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sparkline: { height: HEIGHT, marginTop: 'auto' },
});
