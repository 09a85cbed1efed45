// One layout for each Lock Screen family. targets/widget/LockLayouts.swift mirrors them.
import { StyleSheet, View } from 'react-native';

import { METRIC_ICONS } from '../../constants/metricIcons';
import { LOCK_SCREEN_COLORS } from '../../constants/theme';
import { Icon } from '../common/Icon';

import { WidgetText } from './WidgetText';

const { text, secondaryText, background } = LOCK_SCREEN_COLORS;

function Circular({ snapshot, status }) {
  const { message, valueText } = snapshot;
  return (
    <View style={styles.circle}>
      <Icon name={METRIC_ICONS[snapshot.metric]} size={11} color="onWallpaper" />
      <WidgetText size={valueText.length > 5 ? 12 : 16} weight="bold" color={text}>
        {valueText}
      </WidgetText>
      <WidgetText size={8} color={secondaryText} lineCount={2} style={styles.caption}>
        {message?.shortText ?? [snapshot.periodText, status.shortText].filter(Boolean).join('\n')}
      </WidgetText>
    </View>
  );
}

function Rectangular({ snapshot, status }) {
  const { message } = snapshot;
  return (
    <View style={styles.rectangle}>
      <WidgetText size={11} weight="semiBold" color={text}>
        {snapshot.label} · {snapshot.scopeText}
      </WidgetText>
      {message ? (
        <WidgetText size={12} color={text} lineCount={2}>
          {message.text}
        </WidgetText>
      ) : (
        <>
          <View style={styles.figure}>
            <WidgetText size={20} weight="bold" color={text} style={styles.fixed}>
              {snapshot.valueText}
            </WidgetText>
            <WidgetText size={11} color={text}>
              {snapshot.deltaText}
            </WidgetText>
          </View>
          <WidgetText size={10} color={secondaryText}>
            {[status.shortText, snapshot.rangeText].filter(Boolean).join(' · ')}
          </WidgetText>
        </>
      )}
    </View>
  );
}

function Inline({ status }) {
  return (
    <View style={styles.inline}>
      <WidgetText size={13} color={text}>
        {status.inlineText}
      </WidgetText>
    </View>
  );
}

const LAYOUTS = { circular: Circular, rectangular: Rectangular, inline: Inline };

export function LockLayout({ snapshot, status }) {
  const Layout = LAYOUTS[snapshot.family];
  return <Layout snapshot={snapshot} status={status} />;
}

const styles = StyleSheet.create({
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 36,
    backgroundColor: background,
  },
  caption: { textAlign: 'center' },
  rectangle: { flex: 1, justifyContent: 'center' },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fixed: { flexShrink: 0 },
  inline: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
