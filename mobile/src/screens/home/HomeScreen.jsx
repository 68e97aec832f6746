import { MINUTE } from '@childcare/rules/durations';
import { useIsFocused } from '@react-navigation/native';

import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { Agenda } from '../../components/home/Agenda';
import { HomeBand } from '../../components/home/HomeBand';
import { HomeMenu } from '../../components/home/HomeMenu';
import { StatusBanner } from '../../components/home/StatusBanner';
import { SummaryTiles } from '../../components/home/SummaryTiles';
import { Bell } from '../../components/notifications/Bell';
import { PermissionNote } from '../../components/notifications/PermissionNote';
import { useHome } from '../../hooks/useHome';
import { useProfile } from '../../hooks/useProfile';

export default function HomeScreen() {
  const { data: provider } = useProfile();
  // No event says that a booking has become overdue or that the day has turned.
  const query = useHome({ refetchInterval: useIsFocused() && MINUTE });
  const band = (
    <HomeBand provider={provider}>
      <Bell count={query.data?.unreadNotifications} />
    </HomeBand>
  );

  return (
    <Screen band={band} onRefresh={query.refetch}>
      <StatusBanner provider={provider} />
      <PermissionNote onHome inviting={provider.status !== 'draft'} />
      <QueryState warnIfOld query={query}>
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
