import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { TextField } from '../../components/common/TextField';
import { Touchable } from '../../components/common/Touchable';
import { SIZES } from '../../constants/theme';
import { WIDGET_PALETTES } from '../../constants/widgetPalettes';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { isReadable } from '../../domain/widgets/colors';
import { FAMILIES } from '../../domain/widgets/widgetConfig';
import { useSelectionHaptic } from '../../hooks/useSelectionHaptic';

const COLOR_FIELDS = { background: 'Background', accent: 'Accent' };

/** Chooses a preset or two hex colours. `config` holds the last valid ones, `texts` what is typed. */
export function PaletteCard({ config, texts, errors, onChange }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const playHaptic = useSelectionHaptic();

  if (FAMILIES[config.family].isLockScreen) {
    return (
      <Card>
        <Notice>iOS draws Lock Screen widgets in one colour, so they have no palette.</Notice>
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" weight="medium">
        Palette
      </AppText>
      <View role="radiogroup" aria-label="Palette" style={styles.presets}>
        {WIDGET_PALETTES.map(({ name, background, accent }) => {
          const isSelected = background === config.background && accent === config.accent;
          return (
            <Touchable
              key={name}
              role="radio"
              label={`${name} palette`}
              aria-checked={isSelected}
              style={[styles.preset, isSelected && styles.selectedPreset]}
              onPress={() => {
                playHaptic();
                onChange({ background, accent });
              }}
            >
              <View style={[styles.presetBackground, { backgroundColor: background }]}>
                <View style={[styles.presetAccent, { backgroundColor: accent }]} />
              </View>
            </Touchable>
          );
        })}
      </View>
      {!isReadable(config.accent, config.background) && (
        <Notice tone="warning">
          The accent is hard to read on this background. Try a lighter or darker one.
        </Notice>
      )}
      <View style={[styles.fields, !isLargeText && styles.fieldRow]}>
        {Object.entries(COLOR_FIELDS).map(([name, label]) => (
          <View key={name} style={!isLargeText && styles.field}>
            <TextField
              label={label}
              isClearable={false}
              autoCapitalize="characters"
              keyboardType="ascii-capable"
              leading={<View style={[styles.swatch, { backgroundColor: config[name] }]} />}
              value={texts[name]}
              error={errors[name]}
              onChangeText={(text) => onChange({ [name]: text })}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 10 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  preset: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 2,
    borderRadius: SIZES.touchTarget / 2,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedPreset: { borderColor: colors.accent },
  presetBackground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.strongBorder,
  },
  presetAccent: { width: 14, height: 14, borderRadius: 7 },
  fields: { gap: 10 },
  fieldRow: { flexDirection: 'row' },
  field: { flex: 1 },
  swatch: {
    width: 20,
    height: 20,
    marginLeft: -4,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.strongBorder,
  },
}));
