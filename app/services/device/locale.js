import { getCalendars, getLocales } from 'expo-localization';

export const locale = {
  getCurrency: () => getLocales()[0].currencyCode,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
