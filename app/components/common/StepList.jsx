import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../context/ThemeContext';

import { AppText } from './AppText';
import { ListCard } from './Card';

/** Numbered instructions. In each of `steps`, text between asterisks is bold. `children` follow them. */
export function StepList({ steps, children }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <ListCard>
      {steps.map((step, index) => (
        <View key={step} style={[styles.step, isLargeText && styles.largeStep]} accessible>
          <View style={styles.number}>
            <AppText variant="caption" weight="semiBold" color="accentText" maxScale={1}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>
            {step.split('*').map((part, partIndex) => (
              <AppText key={partIndex} weight={partIndex % 2 === 1 ? 'semiBold' : 'regular'}>
                {part}
              </AppText>
            ))}
          </AppText>
        </View>
      ))}
      {children}
    </ListCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  largeStep: { flexDirection: 'column', alignItems: 'flex-start', gap: 4 },
  number: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  text: { flexShrink: 1 },
}));
