import { useEffect } from 'react';

import { useChatLive } from '../hooks/useChatLive';
import { useLiveBookings } from '../hooks/useLiveBookings';
import { useLiveConnection } from '../hooks/useLiveConnection';
import { useMoneyLive } from '../hooks/useMoneyLive';
import { useProfileLive } from '../hooks/useProfileLive';
import { notifier } from '../services/notifications/notifier';
import { STACK_SCREENS, TAB_SCREENS } from './screens';

/** Mounted while a provider is signed in. Each area listens from here. */
export function WhileSignedIn() {
  useLiveConnection();
  useChatLive();
  useProfileLive();
  useLiveBookings();
  useMoneyLive();
  useEffect(() => notifier.register(), []);

  // Fetched now, every screen opens at once and also offline. One that fails is tried when opened.
  useEffect(() => {
    Promise.allSettled(
      [...TAB_SCREENS, ...STACK_SCREENS].map(({ component }) => component.preload()),
    );
  }, []);

  return null;
}
