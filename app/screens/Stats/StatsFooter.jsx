import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { SIZES } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useOverview } from '../../hooks/useFigures';
import { useNow } from '../../hooks/useNow';
import { selectIsSyncing } from '../../store/syncSlice';
import { requestRefresh } from '../../store/syncThunks';
import { formatUpdateTime } from '../../utils/formatDates';

export function StatsFooter() {
  const dispatch = useDispatch();
  const { locale } = useServices();
  const { lastSyncedAt } = useOverview();
  const isSyncing = useSelector(selectIsSyncing);
  const now = useNow(60_000);
  const updateText = lastSyncedAt
    ? `Updated ${formatUpdateTime(lastSyncedAt, now, locale.uses24HourClock())}`
    : 'Not updated yet';
  const text = isSyncing ? 'Updating…' : updateText;

  return (
    <View style={styles.footer}>
      <Touchable
        label={`Refresh. ${text}`}
        isDisabled={isSyncing}
        onPress={() => dispatch(requestRefresh())}
        style={styles.button}
      >
        <Icon name="refresh-cw" size={12} color="accentText" />
        <AppText variant="caption" weight="medium" color="accentText">
          {text}
        </AppText>
      </Touchable>
      <AppText variant="caption" color="secondaryText" isCentered>
        Converted totals are estimates
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 12,
    marginTop: -6,
  },
  button: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 5 },
});
