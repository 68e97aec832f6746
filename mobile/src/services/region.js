import { getCalendars, getLocales } from 'expo-localization';

import { currencyOfZone } from '../config/currencies';

/** The zone, currency and first weekday (1 is Monday) that this phone suggests. */
export function proposeRegion() {
  const { timeZone, firstWeekday } = getCalendars()[0];
  return {
    timeZone,
    currency: currencyOfZone(timeZone) ?? getLocales()[0].currencyCode ?? '',
    // The phone counts from Sunday.
    weekStartsOn: firstWeekday - 1 || 7,
  };
}
