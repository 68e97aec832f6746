import { useTranslation } from 'react-i18next';

import { RefreshProblem } from './RefreshProblem';
import { StateCard } from './StateCard';

/**
 * Draws `children(data)` once there is data, even an old copy, and otherwise says why not. With
 * `warnIfOld` it also says when that copy could not be refreshed.
 */
export function QueryState({ query, warnIfOld, children }) {
  const { t } = useTranslation();
  const { data, error, fetchStatus, refetch } = query;

  if (error?.status === 404) return <StateCard icon="magnify-close" message={t('common.gone')} />;
  if (data !== undefined) {
    return (
      <>
        {warnIfOld && query.isRefetchError && <RefreshProblem error={error} onRetry={refetch} />}
        {children(data)}
      </>
    );
  }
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
