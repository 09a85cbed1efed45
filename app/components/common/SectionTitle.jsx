import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

export function SectionTitle({ children }) {
  return (
    <AppText
      role="heading"
      variant="secondary"
      weight="semiBold"
      color="secondaryText"
      style={styles.title}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 6, marginBottom: -4, marginLeft: 4 },
});
