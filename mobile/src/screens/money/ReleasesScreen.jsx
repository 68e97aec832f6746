import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ReleaseRow } from '../../components/money/ReleaseRow';
import { useReleases } from '../../hooks/useMoney';

export default function ReleasesScreen() {
  const { t } = useTranslation();
  const query = useReleases();
  return (
    <Screen scroll={false} title={t('wallet.releases')} subtitle={t('wallet.releaseRule')}>
      <PagedList
        gap={8}
        query={query}
        renderItem={(row) => <ReleaseRow row={row} />}
        empty={{ icon: 'timer-sand', message: t('wallet.noReleases') }}
      />
    </Screen>
  );
}
