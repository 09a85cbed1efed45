import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/common/AppText';
import { ListCard } from '../../components/common/Card';
import { Columns, Stack } from '../../components/common/Columns';
import { IconBadge } from '../../components/common/IconBadge';
import { ListRow } from '../../components/common/ListRow';
import { SampleDataBanner } from '../../components/common/SampleDataBanner';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { TabHeader } from '../../components/common/TabHeader';
import { Toggle } from '../../components/common/Toggle';
import { CURRENCY_NAMES } from '../../domain/currencies';
import { useOverview } from '../../hooks/useFigures';
import { enterDemoMode, enterLiveMode } from '../../store/accountThunks';
import { selectHasCredential } from '../../store/sessionSlice';
import { selectSettings } from '../../store/settingsSlice';
import { formatQuantity } from '../../utils/formatNumbers';

import { KeySection } from './KeySection';
import { ReminderSection } from './ReminderSection';

export function SettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { mode, displayCurrency } = useSelector(selectSettings);
  const hasCredential = useSelector(selectHasCredential);
  const { apps } = useOverview();
  const isDemo = mode === 'demo';
  const liveStatus = hasCredential ? 'Connected' : 'No key';
  const subtitle = `${isDemo ? 'Demo' : liveStatus} · ${formatQuantity(apps.length, 'app')}`;

  function toggleDemo(isOn) {
    if (isOn) dispatch(enterDemoMode());
    else if (hasCredential) dispatch(enterLiveMode());
    else navigation.navigate('KeySetup');
  }

  return (
    <Screen isTab isFullWidth header={<TabHeader title="Settings" subtitle={subtitle} />}>
      <SampleDataBanner />
      <Columns>
        <Stack>
          <SectionTitle>Display</SectionTitle>
          <ListCard>
            <ListRow
              leading={<IconBadge icon="dollar-sign" />}
              title="Currency"
              value={`${CURRENCY_NAMES[displayCurrency]} (${displayCurrency})`}
              onPress={() => navigation.navigate('CurrencyPicker')}
            />
            <ListRow
              leading={<IconBadge icon="eye" />}
              title="Demo mode"
              trailing={<Toggle label="Demo mode" value={isDemo} onChange={toggleDemo} />}
            />
          </ListCard>
          <ReminderSection />
        </Stack>
        <Stack>
          <KeySection />
          <SectionTitle>About</SectionTitle>
          <ListCard>
            <ListRow
              leading={<IconBadge icon="help-circle" />}
              title="How figures are worked out"
              onPress={() => navigation.navigate('FigureNotes')}
            />
            <ListRow
              leading={<IconBadge icon="info" />}
              title="Version"
              value={Constants.expoConfig?.version}
            />
          </ListCard>
          <AppText variant="caption" color="secondaryText" style={styles.notice}>
            Takings is independent and not affiliated with Apple. It collects no data about you.
          </AppText>
        </Stack>
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: 4 },
});
