import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import * as api from '../api/money';
import { haptics } from '../services/haptics';
import { useCollection } from './useCollection';
import { useListedRecord } from './useListedRecord';
import { refreshMoney } from './useMoneyLive';
import { usePagedQuery } from './usePagedQuery';

export const useWallet = () => useQuery({ queryKey: ['wallet'], queryFn: api.readWallet });

export const useReleases = () =>
  usePagedQuery({ queryKey: ['transactions', 'list', 'pending'], readPage: api.listReleases });

export const useEarnings = (period, date) =>
  useQuery({
    queryKey: ['earnings', period, date],
    queryFn: () => api.readEarnings({ period, date }),
  });

export const useExpectedEarnings = () =>
  useQuery({ queryKey: ['earnings', 'expected'], queryFn: api.readExpectedEarnings });

/** `filter` may hold `type`, `from` and `to`. */
export const useTransactions = (filter) =>
  usePagedQuery({
    queryKey: ['transactions', 'list', filter],
    readPage: (cursor) => api.listTransactions({ ...filter, cursor }),
  });

export const useTransaction = (id) => useListedRecord('transactions', id, api.readTransaction);

export const useSettlements = () =>
  usePagedQuery({ queryKey: ['settlements', 'list'], readPage: api.listSettlements });

export const useSettlement = (id) => useListedRecord('settlements', id, api.readSettlement);

export const useBankAccounts = () => useCollection('bankAccounts', api.bankAccountsApi);

export function useSettlementRequest() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: api.requestSettlement,
    onSuccess(settlement) {
      haptics.success();
      queryClient.setQueryData(['settlements', 'one', settlement.id], settlement);
    },
    onError: () => haptics.error(),
    // Also after a failure: a refusal means that our copy was old, and a lost reply may hide a success.
    onSettled: () => void refreshMoney(),
  });
}
