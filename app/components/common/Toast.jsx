import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { RADII, SHADOWS } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hideToast } from '../../store/sessionSlice';

import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';

const DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;
const TAB_BAR_CLEARANCE = 72;

export function Toast() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const toast = useSelector((state) => state.session.toast);

  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return undefined;

    const timer = setTimeout(
      () => dispatch(hideToast()),
      toast.isError ? ERROR_DURATION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) return null;
  return (
    <View style={[styles.container, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
      <FadeIn key={toast.text} style={styles.toast}>
        <Icon name={toast.isError ? 'alert-circle' : 'check-circle'} color="background" />
        <AppText variant="secondary" weight="medium" color="background" style={styles.text}>
          {toast.text}
        </AppText>
      </FadeIn>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
  text: { flexShrink: 1 },
}));
