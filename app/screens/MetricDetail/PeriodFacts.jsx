import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { createValueFormatter } from '../../domain/figureText';
import { formatDate } from '../../utils/formatDates';

/** The period's daily average, best day and refunds; for downloads, also what is not one. */
export function PeriodFacts({ metric, figures }) {
  const { dailyAverage, bestDay, refunds, updates, redownloads } = figures.metrics[metric];
  const formatValue = createValueFormatter(metric, figures.currency);
  const hasManyDays = figures.dayCount > 1;
  const facts = [
    hasManyDays && {
      title: 'Daily average',
      value: dailyAverage,
      note: figures.isPartial && 'Over the loaded days',
    },
    hasManyDays &&
      bestDay && {
        title: 'Best day',
        value: bestDay.value,
        note: formatDate(bestDay.date, 'EEE d MMM yyyy'),
      },
    { title: 'Refunds', value: refunds, note: 'Already deducted' },
    metric === 'downloads' && {
      title: 'Updates',
      value: updates,
      note: 'Not counted as downloads',
    },
    metric === 'downloads' && {
      title: 'Re-downloads',
      value: redownloads,
      note: 'Not counted as downloads',
    },
  ];
  return (
    <ListCard>
      {facts.filter(Boolean).map(({ title, value, note }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={note}
          value={formatValue(value, 'exact')}
          isValueBold
        />
      ))}
    </ListCard>
  );
}
