import { useTranslation } from 'react-i18next';

import { StateCard } from './StateCard';

/** Draws `children(data)` once there is data, even an old copy, and otherwise says why not. */
export function QueryState({ query, children }) {
  const { t } = useTranslation();
  const { data, error, fetchStatus, refetch } = query;

  if (error?.status === 404) return <StateCard icon="magnify-close" message={t('common.gone')} />;
  if (data !== undefined) return children(data);
  if (fetchStatus === 'paused')
    return <StateCard icon="cloud-off-outline" message={t('common.nothingSynced')} />;
  if (error && fetchStatus === 'idle') {
    return (
      <StateCard
        failed
        icon="alert-circle-outline"
        message={error.message}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return <StateCard loading message={t('common.loading')} />;
}
