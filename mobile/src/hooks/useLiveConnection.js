import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { keepSocketOpen } from '../services/socket';
import { useSocketEvent } from './useSocketEvent';

/** Holds the socket open, and refetches after each gap, in which events may have been missed. */
export function useLiveConnection() {
  const queryClient = useQueryClient();
  useSocketEvent('connect', () => queryClient.invalidateQueries());
  useEffect(() => keepSocketOpen(), []);
}
