// One layout for each Home Screen family and style. targets/widget/HomeLayouts.swift mirrors them.
import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';

import { METRIC_ICONS } from '../../constants/metricIcons';

import { WidgetChart } from './WidgetChart';
import { AxisLabels, StatusTag, TitleLine, ValueRows, WideHeader } from './WidgetParts';
import { WidgetText } from './WidgetText';

function SmallSummary({ snapshot, status }) {
  const { colors, message } = snapshot;
  return (
    <View style={styles.fill}>
      <TitleLine title={snapshot.label} colors={colors} />
      <WidgetText size={11} color={colors.secondaryText}>
        {snapshot.scopeText}
      </WidgetText>
      <WidgetText size={11} color={colors.secondaryText}>
        {snapshot.rangeText}
      </WidgetText>
      <View style={styles.fill} />
      {message ? (
        <WidgetText size={13} weight="semiBold" color={colors.text} lineCount={3}>
          {message.text}
        </WidgetText>
      ) : (
        <WidgetText
          size={snapshot.valueText.length > 7 ? 25 : 29}
          weight="bold"
          color={colors.text}
        >
          {snapshot.valueText}
        </WidgetText>
      )}
      <View style={styles.line}>
        <WidgetText size={12} weight="semiBold" color={colors.accent}>
          {snapshot.deltaText}
        </WidgetText>
        <StatusTag text={status.shortText} colors={colors} />
      </View>
    </View>
  );
}

function SmallChart({ snapshot, status }) {
  const { colors } = snapshot;
  return (
    <View style={styles.fill}>
      <TitleLine title={snapshot.label} detail={snapshot.shortPeriodText} colors={colors} />
      <WidgetText size={23} weight="bold" color={colors.text}>
        {snapshot.valueText}
      </WidgetText>
      <View style={styles.line}>
        <WidgetText size={11} color={colors.secondaryText}>
          {snapshot.scopeText}
        </WidgetText>
        <WidgetText size={11} weight="semiBold" color={colors.accent} style={styles.fixed}>
          {snapshot.deltaText}
        </WidgetText>
      </View>
      <WidgetChart chart={snapshot.chart} colors={colors} />
      <View style={[styles.line, styles.caption]}>
        <WidgetText size={10} color={colors.secondaryText}>
          {snapshot.dateText}
        </WidgetText>
        <StatusTag text={status.shortText} colors={colors} />
      </View>
    </View>
  );
}

function MediumSummary({ snapshot, status }) {
  const rows = [...snapshot.details, ...snapshot.topApps];
  return (
    <View style={[styles.fill, styles.columns]}>
      <View style={styles.smallColumn}>
        <SmallSummary snapshot={snapshot} status={status} />
      </View>
      <ValueRows rows={rows} colors={snapshot.colors} size={11} isStretched />
    </View>
  );
}

function MediumChart({ snapshot, status }) {
  return (
    <View style={styles.fill}>
      <WideHeader snapshot={snapshot} status={status} valueSize={26} />
      <WidgetChart chart={snapshot.chart} colors={snapshot.colors} />
    </View>
  );
}

function LargeSummary({ snapshot, status }) {
  const { colors, chart, details, topApps } = snapshot;
  return (
    <View style={styles.fill}>
      <WideHeader snapshot={snapshot} status={status} valueSize={34} />
      <View style={styles.tiles}>
        {details.map(({ label, valueText }) => (
          <View key={label} style={styles.tile}>
            <View style={[styles.tileFill, { backgroundColor: colors.text }]} />
            <WidgetText size={11} color={colors.secondaryText}>
              {label}
            </WidgetText>
            <WidgetText size={17} weight="bold" color={colors.text}>
              {valueText}
            </WidgetText>
          </View>
        ))}
      </View>
      {chart && <WidgetChart chart={chart} colors={colors} />}
      <ValueRows rows={topApps} colors={colors} isStretched={!chart} />
    </View>
  );
}

function LargeChart({ snapshot, status }) {
  const { colors, chart, details, topApps } = snapshot;
  return (
    <View style={styles.fill}>
      <WideHeader snapshot={snapshot} status={status} valueSize={32} />
      <WidgetChart chart={chart} colors={colors} />
      <AxisLabels chart={chart} colors={colors} />
      <ValueRows rows={[...details, ...topApps]} colors={colors} />
    </View>
  );
}

/** Fills a medium or large widget that has a message in place of a figure. */
function WideMessage({ snapshot, status }) {
  const { colors } = snapshot;
  return (
    <View style={styles.fill}>
      <TitleLine
        title={`${snapshot.label} · ${snapshot.scopeText}`}
        detail={snapshot.rangeText}
        colors={colors}
      />
      <View style={[styles.fill, styles.message]}>
        <Feather name={METRIC_ICONS[snapshot.metric]} size={26} color={colors.accent} />
        <WidgetText size={14} weight="semiBold" color={colors.text}>
          {snapshot.message.text}
        </WidgetText>
        <StatusTag text={status.text} colors={colors} />
      </View>
    </View>
  );
}

const LAYOUTS = {
  small: { summary: SmallSummary, chart: SmallChart, message: SmallSummary },
  medium: { summary: MediumSummary, chart: MediumChart, message: WideMessage },
  large: { summary: LargeSummary, chart: LargeChart, message: WideMessage },
};

export function HomeLayout({ snapshot, status }) {
  const Layout = LAYOUTS[snapshot.family][snapshot.message ? 'message' : snapshot.style];
  return (
    <View style={[styles.widget, { backgroundColor: snapshot.colors.background }]}>
      <Layout snapshot={snapshot} status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { flex: 1, padding: 15, borderRadius: 22 },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
  caption: { marginTop: 4, marginBottom: -3 },
  fixed: { flexShrink: 0 },
  message: { alignItems: 'center', justifyContent: 'center', gap: 8 },
  columns: { flexDirection: 'row', gap: 14 },
  smallColumn: { width: 128 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginVertical: 8 },
  tile: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: 10, paddingVertical: 7 },
  tileFill: { position: 'absolute', inset: 0, borderRadius: 12, opacity: 0.07 },
});
