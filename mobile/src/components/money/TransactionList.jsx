import { PagedList } from '../common/PagedList';
import { TransactionRow } from './TransactionRow';

export function TransactionList({ emptyMessage, ...list }) {
  return (
    <PagedList
      gap={8}
      dayOf={(row) => row.createdAt}
      renderItem={(row) => <TransactionRow row={row} />}
      empty={{ icon: 'swap-vertical', message: emptyMessage }}
      {...list}
    />
  );
}
