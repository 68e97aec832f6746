import { useQuery } from '@tanstack/react-query';

import { formattersFor } from '../i18n/formatters';
import { useSettingsStore } from '../stores/settings';
import { profileQuery } from './useProfile';

const regionOf = (profile) => ({ timeZone: profile?.timeZone, currency: profile?.currency });

/** The formatters for the user's language and the provider's own zone and currency. */
export function useFormat() {
  const language = useSettingsStore((state) => state.language);
  const { data: region } = useQuery({ ...profileQuery, enabled: false, select: regionOf });
  return formattersFor(language, region?.timeZone, region?.currency);
}
