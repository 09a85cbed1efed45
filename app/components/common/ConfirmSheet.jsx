import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

/** Asks before something is lost. `children` go between the message and the buttons. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onCancel}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText color="secondaryText" style={styles.message}>
          {message}
        </AppText>
        {children}
        <Button
          label={confirmLabel}
          variant="destructive"
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  message: { marginBottom: 8 },
});
