import { useQueryClient } from '@tanstack/react-query';

import { useSocketEvent } from './useSocketEvent';

const OF_PROFILE = ['profile', 'home', 'services', 'qualifications'];

/** Follows the operator's decisions, new reviews and changes made on another device. */
export function useProfileLive() {
  const queryClient = useQueryClient();
  const refetch = (name) => queryClient.invalidateQueries({ queryKey: [name] });
  useSocketEvent('profile:changed', () => OF_PROFILE.forEach(refetch));
  useSocketEvent('notification:new', ({ kind }) => kind === 'review' && refetch('reviews'));
}
