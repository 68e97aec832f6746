import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnsent } from '../../hooks/useChats';
import { useFormat } from '../../hooks/useFormat';
import { useFromClock } from '../../hooks/useNow';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { CountBadge } from '../common/CountBadge';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

function previewOf(message, t) {
  if (!message) return t('chat.nothingYet');
  const text = message.text.replace(/\s+/g, ' ') || t('media.photo');
  return message.senderRole === 'parent' ? text : t('chat.ownPreview', { text });
}

function flagOf({ readOnly }, unsent) {
  if (unsent.some(({ failure }) => failure)) return { key: 'failed', tint: 'red' };
  if (unsent.length > 0) return { key: 'queued', tint: 'amber' };
  return readOnly ? { key: 'readOnly', tint: 'grey' } : null;
}

export function ChatRow({ conversation, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, parent, lastMessage, unreadCount, activeAt } = conversation;
  const unsent = useUnsent(id);
  const when = useFromClock((now) =>
    format.dayKey(activeAt) === format.dayKey(now)
      ? format.time(activeAt)
      : format.day(activeAt, now),
  );
  const preview = previewOf(unsent.at(-1) ?? lastMessage, t);
  const flag = flagOf(conversation, unsent);
  const unread = unreadCount > 0 && t('chat.unread', { number: unreadCount });

  return (
    <Card
      padding="row"
      fill={unread ? 'unread' : 'white'}
      className="flex-row items-center gap-3"
      onPress={onPress}
    >
      <Avatar name={parent.displayName} url={parent.photoUrl} size={48} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {parent.displayName}
          </Text>
          <Text variant="caption" color="muted">
            {when}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant="small"
            color={unread ? 'ink' : 'muted'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Text>
          {flag && <Pill label={t(`chat.${flag.key}`)} tint={flag.tint} />}
          <CountBadge count={unreadCount} label={unread} />
        </View>
      </View>
    </Card>
  );
}
