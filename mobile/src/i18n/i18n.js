import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { CATALOGUES } from './catalogues';
import './pluralRules';

/** Each language under its own name, so that it can be found from the other. */
export const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'ar', label: 'العربية' },
];

export const directionOf = (language) => (language === 'ar' ? 'rtl' : 'ltr');

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // React draws text as text.
  interpolation: { escapeValue: false },
});

for (const catalogue of CATALOGUES) {
  for (const [language, texts] of Object.entries(catalogue)) {
    i18n.addResourceBundle(language, 'translation', texts, true);
  }
}
