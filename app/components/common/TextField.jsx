import { use, useEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { FocusedFieldContext } from '../../hooks/useFocusedFieldScroll';

import { AppText, useTextStyle } from './AppText';
import { IconButton } from './IconButton';
import { Notice } from './Notice';

/** A labelled input for identifiers and searches: no autocorrection, with its error below it. */
export function TextField({
  label,
  isLabelHidden = false,
  isClearable = true,
  leading,
  error,
  value,
  multiline,
  onChangeText,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef(null);
  const focusedFieldRef = use(FocusedFieldContext);

  useEffect(() => {
    if (!isFocused) return undefined;
    focusedFieldRef.current = fieldRef.current;
    return () => {
      focusedFieldRef.current = null;
    };
  }, [isFocused, focusedFieldRef]);

  // A line height moves single-line text off centre on iOS, so it is left out.
  const { color, fontFamily, fontSize } = useTextStyle({ variant: multiline ? 'caption' : 'body' });
  return (
    <View ref={fieldRef} style={styles.field}>
      {!isLabelHidden && (
        <AppText
          variant="secondary"
          weight="semiBold"
          color="secondaryText"
          style={styles.label}
          aria-hidden
        >
          {label}
        </AppText>
      )}
      <View style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          allowFontScaling={false}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          multiline={multiline}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, { color, fontFamily, fontSize }, multiline && styles.multiline]}
          {...inputProps}
        />
        {isClearable && value !== '' && (
          <IconButton
            label={`Clear ${label}`}
            icon="x-circle"
            variant="plain"
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      {error ? <Notice tone="negative">{error}</Notice> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  label: { marginLeft: 4 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 8,
    paddingLeft: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.negative },
  // The frame shows focus, in place of the input's own outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: 10,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { height: 124, paddingTop: 12, textAlignVertical: 'top' },
}));
