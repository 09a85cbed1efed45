import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../components/common/Banner';
import { ListCard } from '../../components/common/Card';
import { IconBadge } from '../../components/common/IconBadge';
import { ListRow } from '../../components/common/ListRow';
import { SectionTitle } from '../../components/common/SectionTitle';
import { Toggle } from '../../components/common/Toggle';
import { useServices } from '../../context/ServicesContext';
import { useOnForeground } from '../../hooks/useOnForeground';
import { selectSettings } from '../../store/settingsSlice';
import { updateReminder } from '../../store/settingsThunks';

export function ReminderSection() {
  const dispatch = useDispatch();
  const { reminders, links, TimePicker } = useServices();
  const { isReminderOn, reminderTime } = useSelector(selectSettings);
  const [hasPermission, setHasPermission] = useState(true);
  const [wasRequested, setWasRequested] = useState(false);

  // The permission can change in the system settings at any time.
  useEffect(() => {
    reminders.hasPermission().then(setHasPermission);
  }, [reminders]);
  useOnForeground(() => reminders.hasPermission().then(setHasPermission));

  async function toggleReminder(isOn) {
    if (isOn) {
      const isGranted = await reminders.requestPermission();
      setHasPermission(isGranted);
      setWasRequested(true);
      if (!isGranted) return;
    }
    dispatch(updateReminder({ isReminderOn: isOn }));
  }

  return (
    <>
      <SectionTitle>Reminder</SectionTitle>
      <ListCard>
        <ListRow
          leading={<IconBadge icon="bell" />}
          title="Daily reminder"
          trailing={
            <Toggle label="Daily reminder" value={isReminderOn} onChange={toggleReminder} />
          }
        />
        {isReminderOn && (
          <ListRow
            leading={<IconBadge icon="clock" />}
            title="Time"
            trailing={
              <TimePicker
                label="Reminder time"
                value={reminderTime}
                onChange={(time) => dispatch(updateReminder({ reminderTime: time }))}
              />
            }
          />
        )}
      </ListCard>
      {!hasPermission && (isReminderOn || wasRequested) && (
        <Banner
          tone="warning"
          icon="bell-off"
          title="Notifications are off for Takings"
          text="Allow them in iOS Settings to get the reminder."
          action={{ label: 'Open Settings', onPress: links.openSystemSettings }}
        />
      )}
    </>
  );
}
