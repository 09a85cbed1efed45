import { useEffect } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { useServices } from '../context/ServicesContext';
import { getReportCalendar } from '../domain/reportCalendar';
import { invalidateReports } from '../store/reportsApi';
import { mergeSession } from '../store/sessionSlice';
import { requestRefresh, refreshIfStale } from '../store/syncThunks';

import { useOnForeground } from './useOnForeground';

const CALENDAR_CHECK_INTERVAL_MS = 30_000;

// A background run or a new Pacific day changes the figures without any sync in this store.
const reloadAndRefresh = () => (dispatch) => {
  dispatch(invalidateReports());
  dispatch(refreshIfStale());
};

/** Refreshes on returning to the foreground, on a new report day and on coming back online. */
export function useAutomaticRefresh() {
  const dispatch = useDispatch();
  const store = useStore();
  const { network } = useServices();

  useOnForeground(() => dispatch(reloadAndRefresh()));

  useEffect(() => {
    const getCalendarKey = () => JSON.stringify(getReportCalendar(Date.now()));
    let calendarKey = getCalendarKey();
    const timer = setInterval(() => {
      if (getCalendarKey() === calendarKey) return;
      calendarKey = getCalendarKey();
      dispatch(reloadAndRefresh());
    }, CALENDAR_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  useEffect(
    () =>
      network.subscribe((isOnline) => {
        dispatch(mergeSession({ isOnline }));
        if (isOnline && store.getState().sync.error?.kind === 'offline') dispatch(requestRefresh());
      }),
    [dispatch, network, store],
  );
}
