import { memo, useState } from 'react';

import { Columns } from '../../components/common/Columns';
import { FadeIn } from '../../components/common/FadeIn';
import { Notice } from '../../components/common/Notice';
import { PartialSheet } from '../../components/figures/PartialSheet';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { METRIC_IDS } from '../../domain/metrics';
import { formatDate } from '../../utils/formatDates';

import { CardGrid, WIDE_COLUMN_WEIGHTS } from './CardGrid';
import { HeadlineCard, SmallCard } from './MetricCard';
import { TopList } from './TopList';

const [HEADLINE_METRIC, ...OTHER_METRICS] = METRIC_IDS;

export const FigureCards = memo(function FigureCards({ figures }) {
  const { isWide, hasTwoPanes } = useTheme();
  const [isExplainingPartial, setIsExplainingPartial] = useState(false);
  const cardProps = { figures, onPartialPress: () => setIsExplainingPartial(true) };
  return (
    <FadeIn style={{ gap: isWide ? SPACING.gutter : SPACING.gap }}>
      {figures.isYesterdayPending && figures.loadedDayCount > 0 && (
        <Notice>
          Apple hasn’t published yesterday’s report yet (usually by 8:00 Pacific time), so figures
          run to {formatDate(figures.range.endDate, 'd MMM')}.
        </Notice>
      )}
      <Columns weights={WIDE_COLUMN_WEIGHTS}>
        <HeadlineCard metric={HEADLINE_METRIC} {...cardProps} />
        {hasTwoPanes && <TopList figures={figures} />}
      </Columns>
      <CardGrid>
        {OTHER_METRICS.map((metric) => (
          <SmallCard key={metric} metric={metric} {...cardProps} />
        ))}
      </CardGrid>
      {!hasTwoPanes && <TopList figures={figures} />}
      {isExplainingPartial && (
        <PartialSheet figures={figures} onClose={() => setIsExplainingPartial(false)} />
      )}
    </FadeIn>
  );
});
