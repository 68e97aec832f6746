import { directionOf } from '../i18n/i18n';
import { useSettingsStore } from '../stores/settings';

/** `ltr` or `rtl`. */
export const useDirection = () => useSettingsStore((state) => directionOf(state.language));
