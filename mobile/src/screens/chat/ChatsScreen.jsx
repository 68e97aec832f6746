import { useTranslation } from 'react-i18next';

import { ChatRow } from '../../components/chat/ChatRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { useConversations } from '../../hooks/useChats';

export default function ChatsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useConversations();
  return (
    <Screen title={t('tabs.Chats')} subtitle={t('chat.subtitle')} scroll={false}>
      <PagedList
        query={query}
        gap={8}
        empty={{ icon: 'chat-outline', message: t('chat.empty') }}
        renderItem={(conversation) => (
          <ChatRow
            conversation={conversation}
            onPress={() => navigation.navigate('Conversation', { id: conversation.id })}
          />
        )}
      />
    </Screen>
  );
}
