import { useEffect } from 'react';

import { refetchChanged } from '../api/refetchChanged';
import { onForeground } from '../services/foreground';
import { keepSocketOpen } from '../services/socket';
import { useSocketEvent } from './useSocketEvent';

/** Holds the socket open, and refetches after each gap, in which events may have been missed. */
export function useLiveConnection() {
  useSocketEvent('connect', () => refetchChanged());
  // A socket that died while the app was suspended still counts as connected.
  useEffect(() => onForeground(() => refetchChanged()), []);
  useEffect(() => keepSocketOpen(), []);
}
