import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/**
 * The centred title of a pushed screen, with Back, or Close if `isModal`. With a `{ text, label,
 * onPress }` subtitle, the title is a menu button.
 */
export function StackHeader({ title, subtitle, isModal = false, trailing, onBack }) {
  const navigation = useNavigation();
  // Equal sides centre the title. With large text it needs whatever the buttons leave instead.
  const sideStyle = [styles.side, !useTheme().isLargeText && styles.equalSide];
  const titleText = (
    <AppText
      role="heading"
      variant="section"
      maxScale={1.3}
      numberOfLines={2}
      isCentered
      style={styles.title}
    >
      {title}
    </AppText>
  );
  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        <IconButton
          label={isModal ? 'Close' : 'Back'}
          icon={isModal ? 'x' : 'arrow-left'}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </View>
      {subtitle ? (
        <Touchable
          label={`${title}. ${subtitle.label}`}
          onPress={subtitle.onPress}
          style={styles.menu}
        >
          {titleText}
          <View style={styles.subtitle}>
            <AppText
              variant="caption"
              weight="medium"
              color="accentText"
              maxScale={1.3}
              numberOfLines={1}
              style={styles.title}
            >
              {subtitle.text}
            </AppText>
            <Icon name="chevron-down" size={14} color="accentText" />
          </View>
        </Touchable>
      ) : (
        titleText
      )}
      <View style={[sideStyle, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  side: { flexGrow: 1, minWidth: SIZES.touchTarget },
  equalSide: { flexBasis: 0 },
  title: { flexShrink: 1 },
  menu: { flexShrink: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  subtitle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  trailing: { flexDirection: 'row', justifyContent: 'flex-end' },
});
