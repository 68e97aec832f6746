import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnsent } from '../../hooks/useChats';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
import { useFromClock } from '../../hooks/useNow';
import { useDraftsStore } from '../../stores/drafts';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { CountBadge } from '../common/CountBadge';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

/** The `lead` is a text of its own, so that a message in the other script is still cut at its end. */
function previewOf({ message, draft }, t) {
  if (draft) return { lead: t('chat.draftLead'), text: draft };
  if (!message) return { text: t('chat.nothingYet') };
  const lead = message.senderRole !== 'parent' && t('chat.ownLead');
  return { lead, text: message.text || t('media.photo') };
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
  const large = useLargeText();
  const unsent = useUnsent(id);
  const draft = useDraftsStore(({ drafts }) => drafts[id]?.text.trim());
  const when = useFromClock((now) =>
    format.dayKey(activeAt) === format.dayKey(now)
      ? format.time(activeAt)
      : format.day(activeAt, now),
  );
  const { lead, text } = previewOf(
    { message: unsent.at(-1) ?? lastMessage, draft: unreadCount === 0 && draft },
    t,
  );
  const flag = flagOf(conversation, unsent);
  const unread = unreadCount > 0 && t('chat.unread', { number: unreadCount });

  return (
    <Card
      padding="row"
      fill={unread ? 'unread' : 'plain'}
      className="flex-row items-center gap-3"
      onPress={onPress}
    >
      <Avatar name={parent.displayName} url={parent.photoUrl} size={48} />
      <View className="flex-1 gap-0.5">
        <View className={large ? 'items-start' : 'flex-row items-center gap-2'}>
          <Text variant="strong" numberOfLines={1} className="max-w-full shrink grow">
            {parent.displayName}
          </Text>
          <Text variant="caption" color="muted">
            {when}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-1">
          {lead && (
            <Text variant="label" color="muted">
              {lead}
            </Text>
          )}
          <Text
            variant="small"
            color={unread ? 'ink' : 'muted'}
            numberOfLines={1}
            className="min-w-32 flex-1"
          >
            {text.replace(/\s+/g, ' ')}
          </Text>
          {flag && <Pill label={t(`chat.${flag.key}`)} tint={flag.tint} />}
          <CountBadge count={unreadCount} label={unread} />
        </View>
      </View>
    </Card>
  );
}
