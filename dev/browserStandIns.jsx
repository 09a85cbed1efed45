// Stand-ins for what a browser lacks and Expo Go has.
import { getDocumentAsync } from 'expo-document-picker';
import { Pressable, StyleSheet, View } from 'react-native';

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

/** The shape of iOS's switch, in place of react-native-web's Material one. */
function Switch({ value, trackColor, onValueChange, 'aria-label': label }) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={[
        styles.track,
        { backgroundColor: trackColor[value], alignItems: value ? 'flex-end' : 'flex-start' },
      ]}
    >
      <View style={styles.thumb} />
    </Pressable>
  );
}

export const browserStandIns = { files, Switch, TimePicker, playSelectionHaptic: () => {} };

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: 16 },
  thumb: { width: 27, height: 27, borderRadius: 14, backgroundColor: 'white' },
});
