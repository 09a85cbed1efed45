import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function deleteIfPresent(file) {
  if (file.exists) file.delete();
}

export const files = {
  /**
   * Resolves to `{ name, size, readBytes, deleteCopy }[]`, empty if cancelled. iOS copies each
   * file into the app's temporary directory, so the caller must call `deleteCopy` when it is done.
   */
  async pickFiles({ multiple }) {
    // The picker filters by MIME type only, and .p8 and .gz files have no reliable one.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      multiple,
      // With `true`, the result names a second copy, and the first one could not be deleted.
      copyToCacheDirectory: false,
    });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return {
        name,
        size: file.size,
        readBytes: () => file.bytes(),
        deleteCopy: () => deleteIfPresent(file),
      };
    });
  },

  /** Opens the share sheet, and resolves when it closes. */
  async shareFile({ name, bytes }) {
    const file = new File(Paths.cache, name);
    try {
      file.create({ overwrite: true });
      file.write(bytes);
      await shareAsync(file.uri);
    } finally {
      deleteIfPresent(file);
    }
  },
};
