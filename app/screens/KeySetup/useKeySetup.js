import { useFormik } from 'formik';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { getSyncErrorText } from '../../constants/syncErrorTexts';
import { useServices } from '../../context/ServicesContext';
import { credentialSchema } from '../../domain/credential';
import { isOtherVendor } from '../../services/account';
import { testCredential } from '../../services/appStoreConnect/testCredential';
import { connectKey } from '../../store/accountThunks';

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
  const [stage, setStage] = useState('editing');
  const [failure, setFailure] = useState(null);

  const getCredential = (values) => credentialSchema.cast(values, { stripUnknown: true });

  async function connect(values) {
    const isConnected = await dispatch(connectKey(getCredential(values)));
    setStage(isConnected ? 'connected' : 'editing');
  }

  async function testAndConnect(values, { setFieldError }) {
    const credential = getCredential(values);
    setFailure(null);
    try {
      await testCredential({ credential, fetch: services.fetch });
      if (await isOtherVendor(services, credential.vendorNumber)) setStage('confirmingVendor');
      else await connect(values);
    } catch ({ kind = 'storage', detail }) {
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
    confirmVendor: () => connect(formik.values),
    cancelVendor: () => setStage('editing'),
  };
}
