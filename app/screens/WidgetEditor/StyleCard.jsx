import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { useTheme } from '../../context/ThemeContext';
import { getAccumulativeRestriction, SERIES_LABELS } from '../../domain/series';
import { getChartRestriction, STYLE_LABELS } from '../../domain/widgets/widgetConfig';

function ChoiceRow({ restrictedValue, restriction, ...controlProps }) {
  const { isNarrow } = useTheme();
  return (
    <>
      <View style={isNarrow ? styles.stack : styles.row}>
        <AppText weight="medium" style={!isNarrow && styles.label} aria-hidden>
          {controlProps.label}
        </AppText>
        <View style={!isNarrow && styles.control}>
          <SegmentedControl
            {...controlProps}
            disabledValue={restriction ? restrictedValue : undefined}
          />
        </View>
      </View>
      {restriction && <Notice>{restriction}</Notice>}
    </>
  );
}

/** Chooses Summary or Chart, and a chart's series. */
export function StyleCard({ config, onChange }) {
  return (
    <Card style={styles.card}>
      <ChoiceRow
        label="Style"
        labels={STYLE_LABELS}
        value={config.style}
        restrictedValue="chart"
        restriction={getChartRestriction(config)}
        onChange={(style) => onChange({ style })}
      />
      {config.style === 'chart' && (
        <ChoiceRow
          label="Series"
          labels={SERIES_LABELS}
          value={config.series}
          restrictedValue="accumulative"
          restriction={getAccumulativeRestriction(config)}
          onChange={(series) => onChange({ series })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 12 },
  stack: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { width: 72 },
  control: { flex: 1 },
});
