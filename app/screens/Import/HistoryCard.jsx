import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Skeleton } from '../../components/common/Skeleton';
import { createThemedStyles } from '../../context/ThemeContext';
import { useGetCoverageQuery } from '../../store/reportsApi';
import { formatQuantity } from '../../utils/formatNumbers';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const STATE_LABELS = {
  complete: 'Complete',
  partial: 'Partial',
  yearly: 'Year total only',
  missing: 'Missing',
};

function describeYear({ year, monthStates }) {
  const parts = Object.entries(STATE_LABELS).flatMap(([state, label]) => {
    const months = MONTH_NAMES.filter((_, index) => monthStates[index] === state);
    if (months.length === 0) return [];
    return `${label}: ${months.length === MONTH_NAMES.length ? 'all months' : months.join(', ')}`;
  });
  return `${year}. ${parts.join('. ')}`;
}

function Coverage({ years }) {
  const styles = useStyles();
  const hasYearlyOnly = years.some(({ monthStates }) => monthStates.includes('yearly'));
  const legend = Object.entries(STATE_LABELS).filter(
    ([state]) => state !== 'yearly' || hasYearlyOnly,
  );
  return (
    <>
      <View style={styles.grid}>
        <View style={styles.row} aria-hidden>
          <View style={styles.year} />
          {MONTH_NAMES.map((name) => (
            <AppText
              key={name}
              variant="axis"
              color="secondaryText"
              maxScale={1}
              isCentered
              style={styles.month}
            >
              {name[0]}
            </AppText>
          ))}
        </View>
        {years.map((yearCoverage) => (
          <View
            key={yearCoverage.year}
            accessible
            role="img"
            aria-label={describeYear(yearCoverage)}
            style={styles.row}
          >
            <AppText variant="caption" color="secondaryText" maxScale={1.1} style={styles.year}>
              {yearCoverage.year}
            </AppText>
            {yearCoverage.monthStates.map((state, index) => (
              <View key={index} style={styles.month}>
                <View style={[styles.cell, styles[state]]} />
              </View>
            ))}
          </View>
        ))}
      </View>
      <View style={styles.legend} aria-hidden>
        {legend.map(([state, label]) => (
          <View key={state} style={styles.row}>
            <View style={[styles.swatch, styles[state]]} />
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

/** Which months of which years are stored. */
export function HistoryCard() {
  const styles = useStyles();
  const { data: coverage } = useGetCoverageQuery();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="section">
          Your history
        </AppText>
        {coverage && (
          <AppText variant="caption" color="secondaryText">
            {formatQuantity(coverage.loadedDayCount, 'day')} loaded
          </AppText>
        )}
      </View>
      {coverage ? <Coverage years={coverage.years} /> : <Skeleton height={96} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1, gap: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  grid: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  year: { width: 36 },
  month: { flex: 1 },
  cell: { width: '100%', aspectRatio: 1, borderRadius: 5 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  swatch: { width: 11, height: 11, borderRadius: 3 },
  complete: { backgroundColor: colors.accent },
  partial: { backgroundColor: colors.warningFill },
  yearly: { backgroundColor: colors.accentTint, borderWidth: 1, borderColor: colors.accent },
  missing: { backgroundColor: colors.strongBorder },
  future: {},
}));
