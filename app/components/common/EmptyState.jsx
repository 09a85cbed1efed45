import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

/** An icon, a title and what to do next. `children` are its buttons. */
export function EmptyState({ icon, tone, title, text, children }) {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={56} isRound />
      <AppText role="heading" variant="section" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" color="secondaryText" isCentered style={styles.text}>
        {text}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: 16, paddingHorizontal: 8 },
  title: { marginTop: 12, marginBottom: 2 },
  text: { maxWidth: 380 },
  actions: { width: '100%', maxWidth: 320, marginTop: 16, gap: 8 },
});
