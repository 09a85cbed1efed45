// Stand-ins for what a browser lacks and Expo Go has.
import { getDocumentAsync } from 'expo-document-picker';

import { useTextStyle } from '../app/components/common/AppText';
import { useTheme } from '../app/context/ThemeContext';

const files = {
  async pickFiles({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple, base64: false });
    return (assets ?? []).map(({ name, size, file, uri }) => ({
      name,
      size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      deleteCopy: () => URL.revokeObjectURL(uri),
    }));
  },

  async shareFile({ name, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes]));
    link.download = name;
    link.click();
  },
};

function TimePicker({ value, label, onChange }) {
  const { colors, scheme } = useTheme();
  const { color, fontFamily, fontSize } = useTextStyle({ maxScale: 1.2 });
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        color,
        fontFamily,
        fontSize,
        colorScheme: scheme,
        background: colors.fill,
        border: 0,
        borderRadius: 8,
        padding: '6px 10px',
      }}
    />
  );
}

export const browserStandIns = { files, TimePicker, playSelectionHaptic: () => {} };
