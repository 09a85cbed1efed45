import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { enterLiveMode } from '../../store/accountThunks';
import { selectHasCredential } from '../../store/sessionSlice';
import { selectIsDemo } from '../../store/settingsSlice';

import { Banner } from './Banner';

export function SampleDataBanner() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isDemo = useSelector(selectIsDemo);
  const hasCredential = useSelector(selectHasCredential);
  if (!isDemo) return null;
  const action = hasCredential
    ? { label: 'Show my sales', onPress: () => dispatch(enterLiveMode()) }
    : { label: 'Connect account', onPress: () => navigation.navigate('KeySetup') };
  return <Banner tone="sample" icon="info" title="Sample data" action={action} />;
}
