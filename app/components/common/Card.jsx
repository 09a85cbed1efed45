import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

export function Card({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.frame, styles.padded, style]} {...viewProps} />;
}

/** A card of rows below an optional `header`, with a hairline between each two rows. */
export function ListCard({ header, children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {header}
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualized list, drawn so that the rows together look like a ListCard. */
export function ListCardItem({ index, itemCount, children }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.item, index === 0 && styles.first, index === itemCount - 1 && styles.last]}
    >
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => {
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingHorizontal: SPACING.gutter,
  };
  return {
    frame: { ...surface, borderWidth: 1, borderRadius: RADII.card },
    padded: { paddingVertical: SPACING.gutter },
    divider: { height: 1, backgroundColor: colors.border },
    item: { ...surface, borderLeftWidth: 1, borderRightWidth: 1 },
    first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
    },
  };
});
