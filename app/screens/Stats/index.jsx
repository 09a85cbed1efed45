import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { SampleDataBanner } from '../../components/common/SampleDataBanner';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { LoadHistoryBanner } from '../../components/figures/LoadHistoryBanner';
import { PeriodSelector } from '../../components/figures/PeriodSelector';
import { ReadErrorCard } from '../../components/figures/ReadErrorCard';
import { ScopeChip } from '../../components/figures/ScopeChip';
import { SyncStatus } from '../../components/figures/SyncStatus';
import { useTheme } from '../../context/ThemeContext';
import { useFigures } from '../../hooks/useFigures';
import { selectIsDemo } from '../../store/settingsSlice';
import { selectIsSyncing } from '../../store/syncSlice';
import { requestRefresh, refreshIfStale } from '../../store/syncThunks';
import { sleep } from '../../utils/async';
import { formatPeriodDates } from '../../utils/formatDates';

import { FigureCards } from './FigureCards';
import { StatsFooter } from './StatsFooter';
import { StatsSkeleton } from './StatsSkeleton';

// A longer sync shows its own progress, so the spinner does not hold the screen down for it.
const MAX_SPINNER_MS = 3000;

export function StatsScreen() {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { figures, isError, refetch } = useFigures();
  const isDemo = useSelector(selectIsDemo);
  const isSyncing = useSelector(selectIsSyncing);
  const [isPulling, setIsPulling] = useState(false);
  const isLoading = !figures || (figures.loadedDayCount === 0 && isSyncing);

  useFocusEffect(
    useCallback(() => {
      dispatch(refreshIfStale());
    }, [dispatch]),
  );

  async function handlePull() {
    setIsPulling(true);
    await Promise.race([dispatch(requestRefresh()), sleep(MAX_SPINNER_MS)]);
    setIsPulling(false);
  }

  return (
    <Screen
      isTab
      isFullWidth
      header={
        <TabHeader
          title="Stats"
          subtitle={figures ? formatPeriodDates(figures.range) : ' '}
          trailing={<ScopeChip />}
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={isPulling}
          tintColor={colors.secondaryText}
          onRefresh={handlePull}
        />
      }
    >
      <SampleDataBanner />
      <SyncStatus isProgressHidden={isDemo && (isLoading || !figures.isPartial)} />
      <LoadHistoryBanner />
      <PeriodSelector />
      {isError && <ReadErrorCard onRetry={refetch} />}
      {!isError && (isLoading ? <StatsSkeleton /> : <FigureCards figures={figures} />)}
      <StatsFooter />
    </Screen>
  );
}
