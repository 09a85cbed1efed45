import { StyleSheet, View } from 'react-native';

import { AVATAR_COLORS, WHITE } from '../../constants/theme';

import { AppText } from './AppText';

const INITIAL_PATTERN = /[\p{L}\p{N}]/u;

/** An app's coloured initial. The colour follows the SKU, so it is the same on every screen. */
export function AppAvatar({ sku, name }) {
  const hash = [...sku].reduce(
    (total, character) => (total * 61 + character.codePointAt(0)) % 1_000_003,
    0,
  );
  const backgroundColor = AVATAR_COLORS[hash % AVATAR_COLORS.length];
  return (
    <View style={[styles.avatar, { backgroundColor }]} aria-hidden>
      <AppText variant="section" weight="bold" maxScale={1} style={styles.initial}>
        {INITIAL_PATTERN.exec(name)?.[0].toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
  },
  initial: { color: WHITE },
});
