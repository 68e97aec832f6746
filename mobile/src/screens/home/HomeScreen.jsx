import { MINUTE } from '@childcare/rules/durations';
import { useIsFocused } from '@react-navigation/native';

import { QueryState } from '../../components/common/QueryState';
import { RefreshProblem } from '../../components/common/RefreshProblem';
import { Screen } from '../../components/common/Screen';
import { Agenda } from '../../components/home/Agenda';
import { HomeBand } from '../../components/home/HomeBand';
import { HomeMenu } from '../../components/home/HomeMenu';
import { StatusBanner } from '../../components/home/StatusBanner';
import { SummaryTiles } from '../../components/home/SummaryTiles';
import { useHome } from '../../hooks/useHome';
import { useProfile } from '../../hooks/useProfile';

export default function HomeScreen() {
  const { data: provider } = useProfile();
  // No event says that a booking has become overdue or that the day has turned.
  const query = useHome({ refetchInterval: useIsFocused() && MINUTE });

  return (
    <Screen band={<HomeBand provider={provider} />} onRefresh={query.refetch}>
      <StatusBanner provider={provider} />
      {query.isRefetchError && <RefreshProblem error={query.error} onRetry={query.refetch} />}
      <QueryState query={query}>
        {(home) => (
          <>
            <SummaryTiles home={home} />
            <Agenda home={home} />
          </>
        )}
      </QueryState>
      <HomeMenu />
    </Screen>
  );
}
