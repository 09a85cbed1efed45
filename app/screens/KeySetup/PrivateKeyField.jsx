import { useFormikContext } from 'formik';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { IconBadge } from '../../components/common/IconBadge';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { TextField } from '../../components/common/TextField';
import { useServices } from '../../context/ServicesContext';
import { parseKeyFileName } from '../../domain/credential';

const MAX_KEY_FILE_BYTES = 16 * 1024;

/** Resolves to the picked file's `{ name, text }`, or null. A file too large to be a key is not read. */
async function pickKeyFile(files) {
  const [file] = await files.pickFiles({ multiple: false });
  if (!file) return null;
  try {
    const bytes = file.size <= MAX_KEY_FILE_BYTES ? await file.readBytes() : new Uint8Array();
    return { name: file.name, text: new TextDecoder().decode(bytes) };
  } finally {
    // The picker's copy is the private key, and must not stay on disk.
    file.deleteCopy();
  }
}

export function PrivateKeyField({ error }) {
  const { files } = useServices();
  const { values, setValues, setFieldValue, setFieldTouched, setFieldError } = useFormikContext();

  async function chooseFile() {
    await pickKeyFile(files).then(
      async (file) => {
        if (!file) return;
        await setFieldTouched('privateKeyPem', true, false);
        await setValues((current) => ({
          ...current,
          keyFileName: file.name,
          privateKeyPem: file.text,
          keyId: parseKeyFileName(file.name) ?? current.keyId,
        }));
      },
      async () => {
        await setFieldTouched('privateKeyPem', true, false);
        setFieldError(
          'privateKeyPem',
          'That file couldn’t be opened. Choose it again, or paste its text.',
        );
      },
    );
  }

  if (values.keyFileName) {
    const fileKeyId = parseKeyFileName(values.keyFileName);
    return (
      <View style={styles.field}>
        <ListCard style={styles.fileCard}>
          <ListRow
            leading={<IconBadge icon="key" tone={error ? 'negative' : 'accent'} />}
            title={values.keyFileName}
            isFileName
            subtitle={fileKeyId ? `Key ID ${fileKeyId}, from the file name` : 'Private key file'}
            trailing={
              <IconButton
                label="Remove key file"
                icon="x-circle"
                variant="plain"
                onPress={() => setValues({ ...values, keyFileName: '', privateKeyPem: '' })}
              />
            }
          />
        </ListCard>
        {error && <Notice tone="negative">{error}</Notice>}
      </View>
    );
  }

  return (
    <View style={styles.field}>
      <Button
        label="Choose .p8 file"
        icon="folder"
        variant="secondary"
        isCompact
        onPress={chooseFile}
      />
      <TextField
        label="Private key"
        placeholder="Or paste the key’s text here"
        multiline
        keyboardType="ascii-capable"
        error={error}
        value={values.privateKeyPem}
        onChangeText={(text) => setFieldValue('privateKeyPem', text)}
        onBlur={() => values.privateKeyPem !== '' && setFieldTouched('privateKeyPem')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 10 },
  fileCard: { paddingRight: 2 },
});
