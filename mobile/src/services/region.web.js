import { currencyOfZone } from '../config/currencies';

export function proposeRegion() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return {
    timeZone,
    currency: currencyOfZone(timeZone) ?? 'USD',
    weekStartsOn: new Intl.Locale(navigator.language).getWeekInfo?.().firstDay ?? 1,
  };
}
