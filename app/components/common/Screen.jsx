import { useState } from 'react';
import { FlatList, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { FocusedFieldContext, useFocusedFieldScroll } from '../../hooks/useFocusedFieldScroll';

const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
  scrollEventThrottle: 32,
};

function ScrollBody({ contentStyle, refreshControl, onOffsetChange, children }) {
  const styles = useStyles();
  const { focusedFieldRef, trackOffset, scrollViewProps } = useFocusedFieldScroll();
  return (
    <ScrollView
      {...SCROLL_PROPS}
      {...scrollViewProps}
      refreshControl={refreshControl}
      contentContainerStyle={[contentStyle, styles.scrollContent]}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        trackOffset(contentOffset.y);
        onOffsetChange(contentOffset.y);
      }}
    >
      <FocusedFieldContext value={focusedFieldRef}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}

function ListBody({ contentStyle, listProps, onOffsetChange, children }) {
  const styles = useStyles();
  return (
    <FlatList
      {...SCROLL_PROPS}
      contentContainerStyle={contentStyle}
      initialNumToRender={14}
      windowSize={5}
      ListHeaderComponent={<View style={styles.listHeader}>{children}</View>}
      onScroll={({ nativeEvent: { contentOffset } }) => onOffsetChange(contentOffset.y)}
      {...listProps}
    />
  );
}

/**
 * The frame of every screen: safe areas, gutters and keyboard avoidance around a fixed `header`, a
 * scrolling body and a fixed `footer`. The body is `children`; with `listProps` it is a virtualized
 * list, and `children` scroll above its rows.
 *
 * @param aside A second pane on the right, for a wide window. It scrolls by itself.
 * @param isTab The tab bar, not this screen, then covers the bottom safe area.
 * @param isFullWidth Otherwise the content keeps a readable width.
 */
export function Screen({ header, footer, aside, isTab, isFullWidth, ...bodyProps }) {
  const styles = useStyles();
  const { gutter, hasSidebar } = useTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const bottomInset = isTab && !hasSidebar ? 0 : insets.bottom;
  const bottomPadding = { paddingBottom: SPACING.gutter + (footer ? 0 : bottomInset) };
  const readableWidth = { maxWidth: SIZES.readableWidth + 2 * gutter };
  const column = [styles.column, { paddingHorizontal: gutter }, !isFullWidth && readableWidth];
  const Body = bodyProps.listProps ? ListBody : ScrollBody;

  return (
    <KeyboardAvoidingView behavior="padding" enabled={!isTab} style={styles.screen}>
      <View style={[column, styles.header, { paddingTop: insets.top + (hasSidebar ? 20 : 8) }]}>
        {header}
      </View>
      <View style={[styles.panes, isScrolled && styles.scrolledPanes]}>
        <View style={styles.mainPane}>
          <Body
            {...bodyProps}
            contentStyle={[column, bottomPadding, aside && { paddingRight: SPACING.gutter }]}
            onOffsetChange={(offset) => setIsScrolled(offset > 4)}
          />
        </View>
        {aside && (
          <View style={[styles.aside, bottomPadding, { paddingRight: gutter }]}>{aside}</View>
        )}
      </View>
      {footer && (
        <View
          style={[
            column,
            readableWidth,
            styles.footer,
            { paddingBottom: Math.max(bottomInset, SPACING.gap) },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  header: { gap: SPACING.gap, paddingBottom: 7 },
  panes: { flex: 1, flexDirection: 'row', borderTopWidth: 1, borderColor: colors.background },
  scrolledPanes: { borderColor: colors.strongBorder },
  mainPane: { flex: 4 },
  aside: { flex: 3, paddingTop: 4 },
  scrollContent: { flexGrow: 1, gap: SPACING.gap, paddingTop: 4 },
  listHeader: { gap: SPACING.gap, paddingTop: 4, paddingBottom: SPACING.gap },
  footer: { gap: 10, paddingTop: 10 },
}));
