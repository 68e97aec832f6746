// Where a phone is says more than its region setting, and a browser names no currency at all.
export const CURRENCY_OF_ZONE = {
  'Asia/Riyadh': 'SAR',
  'Asia/Dubai': 'AED',
  'Asia/Kuwait': 'KWD',
  'Asia/Bahrain': 'BHD',
  'Asia/Qatar': 'QAR',
  'Asia/Muscat': 'OMR',
  'Asia/Amman': 'JOD',
  'Asia/Baghdad': 'IQD',
  'Africa/Cairo': 'EGP',
  'Africa/Casablanca': 'MAD',
  'Africa/Algiers': 'DZD',
  'Africa/Tunis': 'TND',
  'Europe/London': 'GBP',
};

export const currencyOfZone = (timeZone) => CURRENCY_OF_ZONE[timeZone];
