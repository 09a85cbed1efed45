import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FadeIn } from '../../components/common/FadeIn';
import { Screen } from '../../components/common/Screen';
import { useTheme } from '../../context/ThemeContext';
import { enterDemoMode } from '../../store/accountThunks';

import { Hero } from './Hero';

export function OnboardingScreen({ navigation }) {
  const dispatch = useDispatch();
  const { isNarrow, isLargeText } = useTheme();
  return (
    <Screen>
      <FadeIn style={styles.content}>
        <Hero />
        <View style={styles.texts}>
          <AppText role="heading" variant={isNarrow ? 'title' : 'display'} isCentered>
            Know what your{isLargeText ? ' ' : '\n'}apps earned
          </AppText>
          <AppText variant={isNarrow ? 'secondary' : 'lead'} color="secondaryText" isCentered>
            Downloads and proceeds on your Home and Lock Screen. No server, no tracking: your key
            stays on this device.
          </AppText>
        </View>
        <View style={styles.actions}>
          <Button label="Connect account" onPress={() => navigation.navigate('KeySetup')} />
          <Button label="Try demo" variant="secondary" onPress={() => dispatch(enterDemoMode())} />
          <AppText variant="caption" color="secondaryText" isCentered>
            Takings is independent and not affiliated with Apple.
          </AppText>
        </View>
      </FadeIn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 22,
  },
  texts: { gap: 8 },
  actions: { gap: 10 },
});
