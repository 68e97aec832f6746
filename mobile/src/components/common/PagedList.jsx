import { FlashList } from '@shopify/flash-list';
import { Platform, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useFromClock } from '../../hooks/useNow';
import { itemsOf, loadNextPage } from '../../hooks/usePagedQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { ListCell } from './ListCell';
import { QueryState } from './QueryState';
import { RefreshProblem } from './RefreshProblem';
import { Spinner } from './Spinner';
import { StateCard } from './StateCard';
import { Text } from './Text';

const CONTENT = { paddingHorizontal: 20, paddingTop: 8, paddingBottom: 16 };
// Otherwise a row that arrives at the top of the list would be held out of sight.
// A browser ignores the threshold, so there rows are never held.
const FOLLOW_THE_TOP = { autoscrollToTopThreshold: 40, disabled: Platform.OS === 'web' };

// Intl is slow on a phone, and each new page would otherwise date every earlier row again.
const knownDays = new WeakMap();

function dayKeyOf(row, when, format) {
  if (knownDays.get(row)?.format !== format)
    knownDays.set(row, { format, key: format.dayKey(when) });
  return knownDays.get(row).key;
}

function withDayRows(items, dayOf) {
  return items.flatMap((item, index) => {
    const day = dayOf(item);
    const opensDay = index === 0 || day !== dayOf(items[index - 1]);
    return opensDay ? [{ id: `${day} ${item.id}`, dayHeading: day }, item] : [item];
  });
}

function DayHeading({ day }) {
  const format = useFormat();
  const label = useFromClock((now) => format.day(day, now));
  return (
    <Text role="heading" aria-level={2} variant="overline" color="muted" className="pb-2 pt-1">
      {label}
    </Text>
  );
}

export function ListEnd({ query }) {
  if (query.isFetchingNextPage) return <Spinner />;
  if (!query.isFetchNextPageError) return null;
  return <RefreshProblem error={query.error} onRetry={query.fetchNextPage} />;
}

/**
 * The rows of a `usePagedQuery`, with pull-to-refresh, loading of more, and every state.
 * `empty` holds StateCard's props. `dayOf(item)` gives the instant under whose day a row is listed.
 * `items` replaces the query's rows, for a screen that filters them. Rows are recycled, so a row
 * must keep no state of its own.
 */
export function PagedList({ query, items, renderItem, header, empty, dayOf, gap = 12, ...list }) {
  const format = useFormat();
  const refresh = useRefresh(query.refetch);
  const loaded = items ?? itemsOf(query.data);
  const rows = dayOf ? withDayRows(loaded, (item) => dayKeyOf(item, dayOf(item), format)) : loaded;

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => (row.dayHeading ? 'day' : 'item')}
      renderItem={({ item }) =>
        item.dayHeading ? (
          <DayHeading day={item.dayHeading} />
        ) : (
          <View style={{ paddingBottom: gap }}>{renderItem(item)}</View>
        )
      }
      ListHeaderComponent={
        <>
          {header && <View className="gap-4 pb-4">{header}</View>}
          {query.isRefetchError && (
            <RefreshProblem error={query.error} onRetry={query.refetch} className="mb-4" />
          )}
        </>
      }
      CellRendererComponent={ListCell}
      ListEmptyComponent={<QueryState query={query}>{() => <StateCard {...empty} />}</QueryState>}
      ListFooterComponent={<ListEnd query={query} />}
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      {...refresh}
      {...list}
    />
  );
}
