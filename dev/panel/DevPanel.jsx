import { useState } from 'react';
import { Platform, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { ServicesContext } from '../../app/context/ServicesContext';
import { ThemeProvider } from '../../app/context/ThemeContext';
import { connectAccount } from '../../app/services/account';
import { runBackgroundRefresh } from '../../app/services/sync/runBackgroundRefresh';
import { TEST_CREDENTIAL } from '../appStoreConnect/testKey';
import { setDevState, useDevState } from '../devState';
import { reminderTaps } from '../standIns';

import { fillKeySetupForm } from './fillKeySetupForm';
import { saveNextWidgetSet } from './saveNextWidgetSet';
import { SimulatedScreens } from './SimulatedScreens';

const FAILURE_LABELS = {
  unauthorized: '401',
  missingRole: '403 role',
  agreementRequired: '403 agreement',
  noSales: '404 no sales',
  notYetAvailable: '404 not yet',
  rateLimited: '429',
  serverError: '500',
  timeout: 'Timeout',
  truncated: 'Truncated',
};
const LARGEST_FONT_SCALE = 3.57;

/** The next launch then refuses the live database. Clear the site's data to undo it. */
function markDatabaseNewer({ storage }) {
  return storage.write('live', (connection) => connection.execAsync('PRAGMA user_version = 999'));
}

function PanelButton({ label, isOn = false, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={`Dev: ${label}`}
      onPress={onPress}
      style={[styles.button, isOn && styles.activeButton]}
    >
      <Text allowFontScaling={false} style={styles.buttonText}>
        {label}
      </Text>
    </Pressable>
  );
}

function StateButton({ label, name, onValue = true, offValue = false }) {
  const isOn = useDevState(name) === onValue;
  return (
    <PanelButton
      label={label}
      isOn={isOn}
      onPress={() => setDevState({ [name]: isOn ? offValue : onValue })}
    />
  );
}

/** One strip below the app, so that it covers none of the interface. `onRestart` remounts the app. */
export function DevPanel({ services, onRestart }) {
  const [isSimulating, setIsSimulating] = useState(false);
  return (
    <View testID="dev-panel" style={styles.panel}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.buttons}
      >
        {Platform.OS === 'web' && <PanelButton label="Fill test key" onPress={fillKeySetupForm} />}
        <PanelButton
          label="Connect test key"
          onPress={() => connectAccount(services, TEST_CREDENTIAL).then(onRestart)}
        />
        <StateButton label="Offline" name="isOffline" />
        <PanelButton label="Home Screen" onPress={() => setIsSimulating(true)} />
        <PanelButton
          label="Next widget set"
          onPress={() => saveNextWidgetSet(services).then(onRestart)}
        />
        {Object.entries(FAILURE_LABELS).map(([failure, label]) => (
          <StateButton
            key={failure}
            label={label}
            name="failure"
            onValue={failure}
            offValue={null}
          />
        ))}
        <PanelButton
          label="Background run"
          onPress={() => runBackgroundRefresh(services).catch(console.info)}
        />
        <PanelButton label="Tap reminder" onPress={() => reminderTaps.emit()} />
        <StateButton label="Deny notifications" name="isNotificationDenied" />
        <StateButton
          label="Largest text"
          name="fontScale"
          onValue={LARGEST_FONT_SCALE}
          offValue={1}
        />
        <PanelButton label="Newer database" onPress={() => markDatabaseNewer(services)} />
      </ScrollView>
      {isSimulating && (
        <ServicesContext value={services}>
          <ThemeProvider>
            <SimulatedScreens onClose={() => setIsSimulating(false)} />
          </ThemeProvider>
        </ServicesContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: '#1F2430' },
  buttons: { gap: 6, padding: 6 },
  button: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 6,
    backgroundColor: '#39414F',
  },
  activeButton: { backgroundColor: '#B45309' },
  buttonText: { color: '#FFFFFF', fontSize: 12 },
});
