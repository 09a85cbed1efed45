import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { AreaLine } from '../charts/AreaLine';
import { Bars } from '../charts/Bars';

const LINE_INSET = 4;

/** Draws a snapshot's chart in the space that its layout leaves. */
export function WidgetChart({ chart, colors }) {
  const [{ width, height }, onLayout] = useLayoutSize();
  const { kind, points, baseline } = chart;
  const inset = kind === 'line' ? LINE_INSET : 0;
  const getY = (level) => height - inset - level * (height - 2 * inset);
  const paints = {
    solid: { fill: colors.accent },
    faint: { fill: colors.accent, opacity: 0.38 },
    missing: { fill: colors.text, opacity: 0.22 },
  };
  return (
    <View style={styles.chart} onLayout={onLayout}>
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {kind === 'line' ? (
            <AreaLine
              points={points.map(({ level, style }, index) => ({
                x: inset + (index * (width - 2 * inset)) / (points.length - 1),
                y: style === 'missing' ? null : getY(level),
              }))}
              width={width}
              baseY={getY(baseline)}
              color={colors.accent}
              stubPaint={paints.missing}
              markerIndex={points.length - 1}
            />
          ) : (
            <Bars
              bars={points.map(({ level, style }) => ({ y: getY(level), style }))}
              width={width}
              baseY={getY(baseline)}
              paints={paints}
            />
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, marginTop: 6 },
});
