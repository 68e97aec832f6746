import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useFromClock } from '../../hooks/useNow';
import { loadNextPage } from '../../hooks/usePagedQuery';
import { ListEnd } from '../common/PagedList';
import { QueryState } from '../common/QueryState';
import { RefreshProblem } from '../common/RefreshProblem';
import { StateCard } from '../common/StateCard';
import { Text } from '../common/Text';
import { StoredMessage, UnsentMessage } from './MessageBubble';

const CONTENT = { paddingHorizontal: 20, paddingVertical: 8 };

function DayLabel({ when }) {
  const format = useFormat();
  const label = useFromClock((now) => format.day(when, now));
  return (
    <Text variant="overline" color="muted" align="center" className="py-2">
      {label}
    </Text>
  );
}

/** Drawn upside down, so that it opens at the newest message and stays there under a keyboard. */
export function MessageList({ query, rows, onOpenPhoto }) {
  const { t } = useTranslation();
  const format = useFormat();
  const list = useRef(null);

  const justWritten = rows[0] && !rows[0].id && rows[0].clientId;
  useEffect(() => {
    if (justWritten) list.current.scrollToOffset({ offset: 0 });
  }, [justWritten]);

  function renderRow({ item, index }) {
    const before = rows[index + 1];
    const opensDay = !before || format.dayKey(before.createdAt) !== format.dayKey(item.createdAt);
    return (
      <View className="py-1">
        {opensDay && <DayLabel when={item.createdAt} />}
        {item.id ? (
          <StoredMessage message={item} onOpenPhoto={onOpenPhoto} />
        ) : (
          <UnsentMessage entry={item} />
        )}
      </View>
    );
  }

  const status = (
    <View className="gap-2">
      {query.isRefetchError && <RefreshProblem error={query.error} onRetry={query.refetch} />}
      <QueryState query={query}>
        {() => rows.length === 0 && <StateCard icon="chat-outline" message={t('chat.sayHello')} />}
      </QueryState>
    </View>
  );

  return (
    <FlatList
      ref={list}
      inverted
      role="log"
      aria-label={t('chat.messages')}
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => row.id ?? row.clientId}
      renderItem={renderRow}
      initialNumToRender={15}
      windowSize={9}
      ListHeaderComponent={status}
      ListFooterComponent={<ListEnd query={query} />}
      contentContainerStyle={CONTENT}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
    />
  );
}
