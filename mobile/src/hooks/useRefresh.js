import { useState } from 'react';

import { useOnline } from '../stores/connection';

/** Props for pull-to-refresh, whose spinner shows for a pull and not for background refetches. */
export function useRefresh(refetch) {
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  const onRefresh = async () => {
    setPulled(true);
    await refetch();
    setPulled(false);
  };
  return { refreshing: pulled && online, onRefresh };
}
