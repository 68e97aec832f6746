import { useTranslation } from 'react-i18next';

import { useOnline } from '../../stores/connection';
import { IconLine } from './IconLine';

/** Says why the buttons beside it are disabled. */
export function OfflineHint() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return <IconLine icon="cloud-off-outline" color="muted" text={t('common.needsConnection')} />;
}
