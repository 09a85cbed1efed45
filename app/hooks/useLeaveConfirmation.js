import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Intercepts leaving the screen while `hasUnsavedChanges`. Spread `sheetProps` on a ConfirmSheet,
 * and call `allowLeaving` before navigating away after a save.
 */
export function useLeaveConfirmation(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  const isAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isAllowedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    allowLeaving() {
      isAllowedRef.current = true;
    },
    sheetProps: {
      isVisible: pendingAction !== null,
      onCancel: () => setPendingAction(null),
      onConfirm() {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      },
    },
  };
}
