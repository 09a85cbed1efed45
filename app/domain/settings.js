import { boolean, number, object, string } from 'yup';

import { CURRENCY_CODES, getDefaultCurrency } from './currencies';
import { PERIOD_IDS } from './periods';
import { ACCOUNT_SCOPE } from './scopes';

const settingsSchema = object({
  // Null until the user leaves Onboarding.
  mode: string().oneOf(['demo', 'live']).nullable().default(null),
  displayCurrency: string().oneOf(CURRENCY_CODES),
  period: string().oneOf(PERIOD_IDS).default('last30Days'),
  scope: string().default(ACCOUNT_SCOPE),
  isReminderOn: boolean().default(false),
  reminderTime: string()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/)
    .default('09:00'),
  lastBackgroundRunAt: number().default(0),
});

/** Returns complete settings. A stored value that is missing or invalid gets its default. */
export function parseSettings(storedValues, deviceCurrency) {
  const defaults = {
    ...settingsSchema.getDefault(),
    displayCurrency: getDefaultCurrency(deviceCurrency),
  };
  const validEntries = Object.entries(storedValues).filter(([name, value]) =>
    settingsSchema.fields[name]?.isValidSync(value, { strict: true }),
  );
  return { ...defaults, ...Object.fromEntries(validEntries) };
}
