import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { FadeIn } from '../../components/common/FadeIn';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { StepList } from '../../components/common/StepList';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { CREDENTIAL_FIELDS } from '../../domain/credential';

import { CredentialField } from './CredentialField';
import { FIELD_GUIDES } from './fieldGuides';

export function GuidedStep({ stepIndex, onSubmit }) {
  const styles = useStyles();
  const { isNarrow } = useTheme();
  const { links } = useServices();
  const name = CREDENTIAL_FIELDS[stepIndex];
  const { label, steps, url } = FIELD_GUIDES[name];
  const field = <CredentialField name={name} onSubmit={onSubmit} />;
  return (
    <>
      <View style={styles.progress}>
        {CREDENTIAL_FIELDS.map((field, index) => (
          <View key={field} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
      <FadeIn key={name} style={styles.step}>
        <View>
          <AppText variant="secondary" color="secondaryText">
            Step {stepIndex + 1} of {CREDENTIAL_FIELDS.length}
          </AppText>
          <AppText role="heading" variant="figure">
            {label}
          </AppText>
        </View>
        {/* Below the instructions, a small screen would hide the field. */}
        {isNarrow && field}
        <StepList steps={steps}>
          <ListRow
            leading={
              <View style={styles.linkIcon}>
                <Icon name="external-link" color="accentText" />
              </View>
            }
            title="Open App Store Connect"
            titleColor="accentText"
            hasChevron={false}
            onPress={() => links.openUrl(url)}
          />
        </StepList>
        {!isNarrow && field}
      </FadeIn>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { flexDirection: 'row', gap: 6, marginTop: 6 },
  segment: { flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.strongBorder },
  reachedSegment: { backgroundColor: colors.accent },
  step: { gap: SPACING.gap },
  linkIcon: { width: 28, alignItems: 'center' },
}));
