// The pieces that the Home Screen layouts share. targets/widget/WidgetParts.swift mirrors them.
import { StyleSheet, View } from 'react-native';

import { WidgetText } from './WidgetText';

export function TitleLine({ title, detail, colors }) {
  return (
    <View style={styles.line}>
      <WidgetText size={12} weight="semiBold" color={colors.accent}>
        {title}
      </WidgetText>
      {detail && (
        <WidgetText size={11} color={colors.secondaryText} style={styles.fixed}>
          {detail}
        </WidgetText>
      )}
    </View>
  );
}

/** Marks sample, partial and out-of-date figures. */
export function StatusTag({ text, colors }) {
  if (text === '') return null;
  return (
    <View style={[styles.tag, { borderColor: colors.secondaryText }]}>
      <WidgetText size={9} weight="semiBold" color={colors.secondaryText}>
        {text}
      </WidgetText>
    </View>
  );
}

/** The title, figure, change and status of a medium or large widget. */
export function WideHeader({ snapshot, status, valueSize }) {
  const { colors } = snapshot;
  return (
    <View>
      <TitleLine
        title={`${snapshot.label} · ${snapshot.scopeText}`}
        detail={snapshot.rangeText}
        colors={colors}
      />
      <View style={styles.line}>
        <View style={styles.figure}>
          <WidgetText size={valueSize} weight="bold" color={colors.text} style={styles.fixed}>
            {snapshot.valueText}
          </WidgetText>
          <WidgetText size={12} weight="semiBold" color={colors.accent}>
            {snapshot.deltaText}
          </WidgetText>
        </View>
        <StatusTag
          text={snapshot.valueText.length > 8 ? status.shortText : status.text}
          colors={colors}
        />
      </View>
    </View>
  );
}

/** `{ label, valueText }` rows, divided by hairlines. With `isStretched` they share the free height. */
export function ValueRows({ rows, colors, size = 12, isStretched = false }) {
  return (
    <View style={isStretched && styles.stretched}>
      {rows.map(({ label, valueText }, index) => (
        <View key={index} style={[styles.line, styles.row, isStretched && styles.stretched]}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.text }]} />}
          <WidgetText size={size} color={colors.secondaryText}>
            {label}
          </WidgetText>
          <WidgetText size={size} weight="semiBold" color={colors.text} style={styles.fixed}>
            {valueText}
          </WidgetText>
        </View>
      ))}
    </View>
  );
}

export function AxisLabels({ chart, colors }) {
  return (
    <View style={[styles.line, styles.axis]}>
      {[chart.startLabel, chart.endLabel].map((label, index) => (
        <WidgetText key={index} size={10} color={colors.secondaryText}>
          {label}
        </WidgetText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  fixed: { flexShrink: 0 },
  tag: { paddingHorizontal: 5, paddingVertical: 1, borderRadius: 8, borderWidth: 0.75 },
  figure: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  stretched: { flex: 1 },
  row: { minHeight: 28 },
  divider: { position: 'absolute', top: 0, left: 0, right: 0, height: 1, opacity: 0.12 },
  axis: { marginVertical: 4 },
});
