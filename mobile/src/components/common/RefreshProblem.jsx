import { useTranslation } from 'react-i18next';

import { useOnline } from '../../stores/connection';
import { Button } from './Button';
import { Note } from './Note';

/** Says that what is on screen could not be brought up to date. Offline, the banner says so. */
export function RefreshProblem({ error, onRetry, className }) {
  const { t } = useTranslation();
  if (!useOnline()) return null;
  return (
    <Note
      role="alert"
      tint="red"
      title={t('common.notRefreshed')}
      message={error.message}
      className={className}
    >
      <Button compact variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </Note>
  );
}
