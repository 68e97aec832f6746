import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { DECISIONS } from '../config/bookingLooks';
import { serverNow } from '../stores/clock';
import { canTake } from '../utils/bookings';

/**
 * Starts the flow that a notification's button asked for, once, on the server's own verdict.
 * If that cannot be had now, the wish is dropped: it must not fire at some later reconnect.
 */
export function useNotificationAction(action, query, actions) {
  const navigation = useNavigation();
  const answered = query.isPaused || !(query.isPending || query.isFetching);
  const ready = DECISIONS.includes(action) && answered;

  const start = useEffectEvent(() => {
    navigation.setParams({ action: undefined });
    const isFresh = query.isSuccess && !query.isPaused;
    if (isFresh && canTake(query.data, action, serverNow())) actions.begin(action, [query.data]);
  });
  useEffect(() => {
    if (ready) start();
  }, [ready]);
}
