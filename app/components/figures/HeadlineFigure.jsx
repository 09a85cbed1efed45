import { StyleSheet, View } from 'react-native';

import { TEXT_STYLES } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { AppText } from '../common/AppText';

// The width of an average bold Poppins digit, as a fraction of the font size.
const CHARACTER_WIDTH = 0.63;

/** A large figure that shrinks to fit its line. `badge` follows it, or wraps below it. */
export function HeadlineFigure({ text, badge }) {
  const { fontScale } = useTheme();
  const [{ width }, onLayout] = useLayoutSize();
  const { size, maxScale } = TEXT_STYLES.headline;
  const fittingScale = width > 0 ? width / (text.length * CHARACTER_WIDTH * size) : fontScale;
  return (
    <View style={styles.row} onLayout={onLayout}>
      <AppText variant="headline" maxScale={Math.min(maxScale, fittingScale)}>
        {text}
      </AppText>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
