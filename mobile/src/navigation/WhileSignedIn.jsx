import { useEffect } from 'react';

import { useChatLive } from '../hooks/useChatLive';
import { useLiveBookings } from '../hooks/useLiveBookings';
import { useLiveConnection } from '../hooks/useLiveConnection';
import { useMoneyLive } from '../hooks/useMoneyLive';
import { useProfileLive } from '../hooks/useProfileLive';
import { notifier } from '../services/notifications/notifier';

/** Mounted while a provider is signed in. Each area listens from here. */
export function WhileSignedIn() {
  useLiveConnection();
  useChatLive();
  useProfileLive();
  useLiveBookings();
  useMoneyLive();
  useEffect(() => notifier.register(), []);
  return null;
}
