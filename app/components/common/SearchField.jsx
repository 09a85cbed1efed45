import { Icon } from './Icon';
import { TextField } from './TextField';

export function SearchField({ label, value, onChangeText }) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      leading={<Icon name="search" />}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
    />
  );
}
