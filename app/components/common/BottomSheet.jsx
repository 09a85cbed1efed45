import { useEffect, useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';

import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';

function OpenSheet({ title, onClose, children }) {
  const styles = useStyles();
  const { isWide } = useTheme();
  const insets = useSafeAreaInsets();
  const launchCount = useSelector((state) => state.session.externalLaunchCount);
  const [initialLaunchCount] = useState(launchCount);

  // A widget or reminder tap opens Stats, which this sheet would otherwise cover.
  useEffect(() => {
    if (launchCount !== initialLaunchCount) onClose();
  }, [launchCount, initialLaunchCount, onClose]);

  return (
    <Modal transparent supportedOrientations={['portrait', 'landscape']} onRequestClose={onClose}>
      <View
        style={[styles.container, isWide && styles.wideContainer, { paddingTop: insets.top + 24 }]}
      >
        <FadeIn distance={0} style={styles.scrim}>
          <Pressable
            accessible={false}
            focusable={false}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </FadeIn>
        <FadeIn
          distance={48}
          aria-modal
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isWide ? styles.dialog : { paddingBottom: Math.max(insets.bottom, SPACING.gutter) },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="section" style={styles.title}>
              {title}
            </AppText>
            <IconButton label="Close" icon="x" onPress={onClose} />
          </View>
          {children}
        </FadeIn>
      </View>
    </Modal>
  );
}

/** A sheet from the bottom edge, or a centred dialog in a wide window. `children` must scroll. */
export function BottomSheet({ isVisible, ...sheetProps }) {
  return isVisible ? <OpenSheet {...sheetProps} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  wideContainer: { justifyContent: 'center', alignItems: 'center', paddingBottom: 48 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    paddingTop: SPACING.gutter,
    paddingHorizontal: 20,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  dialog: { width: 460, paddingBottom: 20, borderRadius: RADII.sheet },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 8 },
  title: { flex: 1 },
}));
