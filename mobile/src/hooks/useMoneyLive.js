import { refetchChanged } from '../api/refetchChanged';
import { coalesce } from '../utils/coalesce';
import { useSocketEvent } from './useSocketEvent';

const OF_MONEY = ['wallet', 'transactions', 'settlements', 'earnings', 'home'];

export const refreshMoney = coalesce(() =>
  refetchChanged({ predicate: ({ queryKey }) => OF_MONEY.includes(queryKey[0]) }),
);

const refreshEarnings = coalesce(() => refetchChanged({ queryKey: ['earnings'] }));

/** Follows completions, releases, the operator's decisions and the provider's other devices. */
export function useMoneyLive() {
  useSocketEvent('wallet:changed', refreshMoney);
  useSocketEvent('settlement:changed', refreshMoney);
  // An accepted booking changes what is expected; a time zone, the day of each earning.
  useSocketEvent('booking:changed', refreshEarnings);
  useSocketEvent('profile:changed', refreshMoney);
}
