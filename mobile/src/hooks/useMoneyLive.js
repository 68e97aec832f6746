import { refetcherOf } from '../api/refetchChanged';
import { useSocketEvent } from './useSocketEvent';

export const refreshMoney = refetcherOf(
  'wallet',
  'transactions',
  'settlements',
  'earnings',
  'home',
);
const refreshEarnings = refetcherOf('earnings');

/** Follows completions, releases, the operator's decisions and the provider's other devices. */
export function useMoneyLive() {
  useSocketEvent('wallet:changed', refreshMoney);
  useSocketEvent('settlement:changed', refreshMoney);
  // An accepted booking changes what is expected; a time zone, the day of each earning.
  useSocketEvent('booking:changed', refreshEarnings);
  useSocketEvent('profile:changed', refreshMoney);
}
