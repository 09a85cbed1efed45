import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const FILE_NAME_PROPS = { numberOfLines: 1, ellipsizeMode: 'middle' };

/**
 * A row of a ListCard. With `onPress` it is a button with a chevron; with `isSelected` defined too,
 * it is a choice with a check mark. With large text, the `leading` icon gives its space to the text.
 */
export function ListRow({
  leading,
  title,
  titleColor,
  isFileName = false,
  subtitle,
  subtitleColor = 'secondaryText',
  value,
  isValueBold = false,
  trailing,
  isSelected,
  hasChevron = true,
  onPress,
}) {
  const { isNarrow, isLargeText } = useTheme();
  const isChoice = isSelected !== undefined;
  const isValueBelow = isLargeText || (isNarrow && Boolean(leading));
  const valueText = value && (
    <AppText
      {...(isValueBold ? { weight: 'semiBold' } : { variant: 'secondary', color: 'secondaryText' })}
      numberOfLines={2}
      style={!isValueBelow && styles.value}
    >
      {value}
    </AppText>
  );
  const content = (
    <>
      {!isLargeText && leading}
      <View style={styles.texts}>
        <AppText
          weight="medium"
          color={titleColor}
          {...(isFileName && !isLargeText && FILE_NAME_PROPS)}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
        {isValueBelow && valueText}
      </View>
      {!isValueBelow && valueText}
      {trailing}
      {isSelected && <Icon name="check" size={20} color="accentText" />}
      {onPress && hasChevron && !isChoice && <Icon name="chevron-right" />}
    </>
  );
  // VoiceOver reads a row as one item, unless it may hold a control.
  if (!onPress)
    return (
      <View accessible={!trailing} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  texts: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
});
