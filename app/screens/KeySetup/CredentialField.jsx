import { useField } from 'formik';

import { TextField } from '../../components/common/TextField';

import { FIELD_GUIDES } from './fieldGuides';
import { PrivateKeyField } from './PrivateKeyField';

/** One field of the form. Its error shows after a paste, on leaving it, or on Next or Test. */
export function CredentialField({ name, onSubmit }) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
  const visibleError = touched ? error : undefined;
  if (name === 'privateKeyPem') return <PrivateKeyField error={visibleError} />;

  function handleChangeText(text) {
    const isPasted = text.length > value.length + 1;
    if (isPasted || text === '') setTouched(isPasted, false);
    setValue(text.trim());
  }

  const { label, inputProps } = FIELD_GUIDES[name];
  return (
    <TextField
      label={label}
      value={value}
      error={visibleError}
      onChangeText={handleChangeText}
      onBlur={() => value !== '' && setTouched(true, false)}
      onSubmitEditing={onSubmit}
      {...inputProps}
    />
  );
}
