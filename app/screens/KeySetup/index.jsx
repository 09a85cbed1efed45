import { FormikProvider } from 'formik';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { Icon } from '../../components/common/Icon';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StackHeader } from '../../components/common/StackHeader';
import { DeleteHistorySheet } from '../../components/figures/DeleteHistorySheet';
import { CREDENTIAL_FIELDS } from '../../domain/credential';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { selectHasCredential } from '../../store/sessionSlice';

import { CredentialField } from './CredentialField';
import { FirstSync } from './FirstSync';
import { GuidedStep } from './GuidedStep';
import { useKeySetup } from './useKeySetup';

const ENTRY_LABELS = { guided: 'Guided', manual: 'Manual' };
const LAST_STEP_INDEX = CREDENTIAL_FIELDS.length - 1;

export function KeySetupScreen() {
  const isReplacing = useSelector(selectHasCredential);
  const [entry, setEntry] = useState('guided');
  const [stepIndex, setStepIndex] = useState(0);
  const { formik, stage, failure, confirmVendor, cancelVendor } = useKeySetup({
    onFailure(kind) {
      if (kind === 'invalidVendor') setStepIndex(CREDENTIAL_FIELDS.indexOf('vendorNumber'));
      // Any of three fields can cause a 401, so all are shown together.
      if (kind === 'unauthorized') setEntry('manual');
    },
  });
  const { sheetProps } = useLeaveConfirmation(formik.dirty && stage !== 'connected');
  if (stage === 'connected') return <FirstSync />;

  const isGuided = entry === 'guided';
  const isTestStep = !isGuided || stepIndex === LAST_STEP_INDEX;
  const visibleFields = isGuided ? [CREDENTIAL_FIELDS[stepIndex]] : CREDENTIAL_FIELDS;
  const hasVisibleError = visibleFields.some((name) => formik.touched[name] && formik.errors[name]);

  async function submitStep() {
    const errors = await formik.validateForm();
    const invalidIndex = CREDENTIAL_FIELDS.findIndex((name) => errors[name]);
    if (isGuided && invalidIndex !== -1 && invalidIndex <= stepIndex) {
      setStepIndex(invalidIndex);
      formik.setFieldTouched(CREDENTIAL_FIELDS[invalidIndex], true, false);
    } else if (isTestStep) {
      Keyboard.dismiss();
      formik.submitForm();
    } else {
      setStepIndex(stepIndex + 1);
    }
  }

  const header = (
    <StackHeader
      title={isReplacing ? 'Replace key' : 'Connect account'}
      onBack={isGuided && stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
    />
  );
  const footer = (
    <>
      {failure ? (
        <Banner tone="negative" icon="alert-circle" title={failure.title} text={failure.advice} />
      ) : (
        <View style={styles.assurance}>
          <Icon name="lock" size={13} />
          <AppText variant="caption" color="secondaryText" maxScale={1.15}>
            {isReplacing
              ? 'Your current key stays until this one works'
              : 'Kept only in this device’s keychain'}
          </AppText>
        </View>
      )}
      <Button
        label={isTestStep ? 'Test' : 'Next'}
        isDisabled={hasVisibleError}
        isBusy={formik.isSubmitting}
        onPress={submitStep}
      />
    </>
  );

  return (
    <FormikProvider value={formik}>
      {/* The key scrolls each step back to its top. */}
      <Screen key={`${entry}-${stepIndex}`} header={header} footer={footer}>
        <SegmentedControl
          label="Entry method"
          labels={ENTRY_LABELS}
          value={entry}
          onChange={setEntry}
        />
        {isGuided ? (
          <GuidedStep stepIndex={stepIndex} onSubmit={submitStep} />
        ) : (
          CREDENTIAL_FIELDS.map((name) => <CredentialField key={name} name={name} />)
        )}
      </Screen>
      <DeleteHistorySheet
        isVisible={stage === 'confirmingVendor'}
        title="Switch to another vendor?"
        message="This key is for another vendor number. Connecting it deletes the current vendor’s history from this device."
        confirmLabel="Delete history and connect"
        onConfirm={confirmVendor}
        onCancel={cancelVendor}
      />
      <ConfirmSheet
        {...sheetProps}
        title="Leave without connecting?"
        message="What you’ve entered won’t be kept."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
      />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  assurance: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
