import { useFormik } from 'formik';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { getSyncErrorText, summarizeSyncError } from '../../constants/syncErrorTexts';
import { useServices } from '../../context/ServicesContext';
import { credentialSchema } from '../../domain/credential';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { isOtherVendor } from '../../services/account';
import { testCredential } from '../../services/appStoreConnect/testCredential';
import { connectKey } from '../../store/accountThunks';
import { AbortError } from '../../utils/async';

const INITIAL_VALUES = {
  issuerId: '',
  keyId: '',
  vendorNumber: '',
  privateKeyPem: '',
  keyFileName: '',
};

/**
 * The Key Setup form. Submitting tests the key and, only if it passes, stores it. `stage` is
 * 'editing', 'confirmingVendor' or 'connected'. `failure` is `{ title, advice }` of a failed test.
 */
export function useKeySetup({ onFailure }) {
  const dispatch = useDispatch();
  const services = useServices();
  const { runTask } = useCancellableTask();
  const [stage, setStage] = useState('editing');
  const [failure, setFailure] = useState(null);

  const getCredential = (values) => credentialSchema.cast(values, { stripUnknown: true });

  async function connectCredential(values) {
    const isConnected = await dispatch(connectKey(getCredential(values)));
    setStage(isConnected ? 'connected' : 'editing');
  }

  async function testAndConnect(values, { setFieldError }) {
    const credential = getCredential(values);
    setFailure(null);
    try {
      // Leaving the screen aborts the test, so that a discarded key is never stored.
      await runTask(({ signal }) => testCredential({ credential, fetch: services.fetch, signal }));
      if (await isOtherVendor(services, credential.vendorNumber)) setStage('confirmingVendor');
      else await connectCredential(values);
    } catch (error) {
      if (error instanceof AbortError) return;
      const { kind, detail } = summarizeSyncError(error);
      const { title, advice } = getSyncErrorText({ kind, detail });
      if (kind === 'invalidVendor') setFieldError('vendorNumber', `${title}. ${advice}`);
      else setFailure({ title, advice });
      onFailure(kind);
    }
  }

  const formik = useFormik({
    initialValues: INITIAL_VALUES,
    validationSchema: credentialSchema,
    onSubmit: testAndConnect,
  });

  return {
    formik,
    stage,
    failure,
    confirmVendor: () => connectCredential(formik.values),
    cancelVendor: () => setStage('editing'),
  };
}
