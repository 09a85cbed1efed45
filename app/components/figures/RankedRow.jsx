import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { formatPercent, NO_VALUE_TEXT } from '../../utils/formatNumbers';
import { AppAvatar } from '../common/AppAvatar';
import { AppText } from '../common/AppText';
import { IconBadge } from '../common/IconBadge';
import { ProgressBar } from '../common/ProgressBar';
import { Touchable } from '../common/Touchable';

const DEVICE_ICONS = {
  iPhone: 'smartphone',
  iPad: 'tablet',
  Desktop: 'monitor',
  'Apple TV': 'tv',
  'Apple Watch': 'watch',
};

function RowIcon({ dimension, item }) {
  if (item.appSku) return <AppAvatar sku={item.appSku} name={item.appName} />;
  if (item.flag) {
    return (
      <AppText variant="title" maxScale={1} isCentered style={styles.flag} aria-hidden>
        {item.flag}
      </AppText>
    );
  }
  return (
    <IconBadge
      icon={dimension === 'country' ? 'globe' : (DEVICE_ICONS[item.key] ?? 'cpu')}
      size={40}
    />
  );
}

/** One item of a breakdown, with its value and its share of the total. */
export function RankedRow({ dimension, item, valueText, onPress }) {
  const { isLargeText, isNarrow } = useTheme();
  const isStacked = isLargeText || valueText.length > (isNarrow ? 10 : 16);
  const shareText = item.share === null ? NO_VALUE_TEXT : formatPercent(item.share);
  const label = [item.name, item.detail, valueText, shareText].filter(Boolean).join(', ');
  const content = (
    <>
      {!isLargeText && <RowIcon dimension={dimension} item={item} />}
      <View style={styles.body}>
        <View style={!isStacked && styles.line}>
          <AppText
            weight="medium"
            numberOfLines={isLargeText ? 3 : 2}
            style={!isStacked && styles.flexible}
          >
            {item.name}
          </AppText>
          <AppText weight="semiBold">{valueText}</AppText>
        </View>
        {item.detail && (
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {item.detail}
          </AppText>
        )}
        <View style={[styles.line, styles.shareLine]}>
          <ProgressBar fraction={item.share ?? 0} style={styles.flexible} />
          <AppText variant="caption" color="secondaryText" style={styles.share}>
            {shareText}
          </AppText>
        </View>
      </View>
    </>
  );
  return onPress ? (
    <Touchable
      label={label}
      accessibilityHint="Shows this app only"
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  flag: { width: 40 },
  body: { flex: 1 },
  line: { flexDirection: 'row', gap: 8 },
  shareLine: { alignItems: 'center' },
  flexible: { flex: 1 },
  share: { minWidth: 34, textAlign: 'right' },
});
