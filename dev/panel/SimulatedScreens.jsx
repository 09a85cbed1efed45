import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { Button } from '../../app/components/common/Button';
import { Wallpaper } from '../../app/components/widgets/Wallpaper';
import { WidgetPreview } from '../../app/components/widgets/WidgetPreview';
import { FONTS } from '../../app/constants/theme';
import { FAMILIES } from '../../app/domain/widgets/widgetConfig';
import { useNow } from '../../app/hooks/useNow';
import { useDevState } from '../devState';
import { widgetTaps } from '../standIns';

const WEEK_MS = 7 * 86_400_000;

/** A Home and a Lock Screen that draw only what the stand-in widget store holds. */
export function SimulatedScreens({ onClose }) {
  const snapshots = JSON.parse(useDevState('snapshotsJson'));
  const [isWeekLater, setIsWeekLater] = useState(false);
  const now = useNow(60_000) + (isWeekLater ? WEEK_MS : 0);

  function renderScreen(title, isLockScreen) {
    const placed = snapshots.filter(({ family }) => FAMILIES[family].isLockScreen === isLockScreen);
    return (
      <Wallpaper role="region" aria-label={title} isLockScreen={isLockScreen} style={styles.screen}>
        {isLockScreen && <Text style={styles.clock}>9:41</Text>}
        <View style={styles.widgets}>
          {placed.length === 0 && <Text style={styles.placeholder}>Open app to set up</Text>}
          {placed.map((snapshot) => (
            <Pressable
              key={snapshot.configId}
              onPress={() => {
                onClose();
                widgetTaps.emit(snapshot.url);
              }}
            >
              <WidgetPreview snapshot={snapshot} isStale={now >= snapshot.staleAt} />
            </Pressable>
          ))}
        </View>
      </Wallpaper>
    );
  }

  return (
    <Modal onRequestClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.widgets}>
          <Button label="Back to the app" isCompact onPress={onClose} />
          <Button
            label={isWeekLater ? 'Now' : 'A week later'}
            variant="secondary"
            isCompact
            onPress={() => setIsWeekLater(!isWeekLater)}
          />
        </View>
        {renderScreen('Simulated Home Screen', false)}
        {renderScreen('Simulated Lock Screen', true)}
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: 8, paddingTop: 56 },
  screen: { paddingVertical: 24, paddingHorizontal: 8, gap: 8 },
  clock: { color: '#FFFFFF', fontFamily: FONTS.semiBold, fontSize: 72 },
  widgets: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 22,
  },
  placeholder: {
    padding: 24,
    borderRadius: 22,
    color: '#FFFFFF',
    backgroundColor: '#111827',
    fontFamily: FONTS.medium,
  },
});
