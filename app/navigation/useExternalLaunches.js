import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../context/ServicesContext';
import { countExternalLaunch } from '../store/sessionSlice';
import { applyStatsLink } from '../store/settingsThunks';
import { requestRefresh } from '../store/syncThunks';

/** Opens Stats for a tap on a widget or on the reminder, also one that launched the app. */
export function useExternalLaunches() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { links, reminders } = useServices();

  useEffect(() => {
    const openStats = (action) => {
      dispatch(countExternalLaunch());
      navigation.navigate('Tabs', { screen: 'Stats' }, { pop: true });
      dispatch(action);
    };
    const unsubscribeFromLinks = links.subscribe((url) => openStats(applyStatsLink(url)));
    const unsubscribeFromTaps = reminders.subscribeToTaps(() => openStats(requestRefresh()));
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromTaps();
    };
  }, [dispatch, navigation, links, reminders]);
}
