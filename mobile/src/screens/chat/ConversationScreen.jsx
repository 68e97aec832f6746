import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Composer } from '../../components/chat/Composer';
import { MessageList } from '../../components/chat/MessageList';
import { Avatar } from '../../components/common/Avatar';
import { Note } from '../../components/common/Note';
import { Screen } from '../../components/common/Screen';
import { PhotoViewer } from '../../components/media/PhotoViewer';
import { useConversation, useMessages } from '../../hooks/useChats';

export default function ConversationScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const { data: conversation, error } = useConversation(id);
  const messages = useMessages(id);
  const [photoUrl, setPhotoUrl] = useState(null);
  const parent = conversation?.parent;

  const footer = conversation?.readOnly ? (
    <Note icon="lock-outline" title={t('chat.readOnly')} message={t('chat.readOnlyWhy')} />
  ) : (
    <Composer key={id} conversationId={id} />
  );

  return (
    <Screen
      title={parent?.displayName ?? t('chat.conversation')}
      leading={parent && <Avatar name={parent.displayName} url={parent.photoUrl} />}
      footer={error?.status !== 404 && footer}
      scroll={false}
    >
      <MessageList key={id} {...messages} onOpenPhoto={setPhotoUrl} />
      <PhotoViewer url={photoUrl} label={t('media.photo')} onClose={() => setPhotoUrl(null)} />
    </Screen>
  );
}
