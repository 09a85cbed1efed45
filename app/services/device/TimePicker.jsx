import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

// A date with no daylight saving change, so that every time exists on it.
const REFERENCE_DATE = new Date(2025, 0, 15);

/** The system time picker. `value` is HH:mm. */
export function TimePicker({ value, label, onChange }) {
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      accessibilityLabel={label}
      value={parse(value, 'HH:mm', REFERENCE_DATE)}
      onValueChange={(event, date) => onChange(format(date, 'HH:mm'))}
    />
  );
}
