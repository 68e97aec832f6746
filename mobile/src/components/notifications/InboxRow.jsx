import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { lookOf } from '../../config/notificationKinds';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
import { useFromClock } from '../../hooks/useNow';
import { classes } from '../../utils/classes';
import { Countdown } from '../bookings/Countdown';
import { StatusPill } from '../bookings/StatusPill';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconChip } from '../common/IconChip';
import { Text } from '../common/Text';

function RequestState({ outcome, expiresAt }) {
  const lapsed = useFromClock((now) => now >= Date.parse(expiresAt));
  if (!outcome && !lapsed) return <Countdown until={expiresAt} />;
  return <StatusPill status={outcome ?? 'expired'} />;
}

export function InboxRow({ item, onOpen, onRead }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, body, read, createdAt, expiresAt, outcome } = item;
  const large = useLargeText();
  const { icon, tint } = lookOf(item);

  return (
    <Card role="article" aria-label={title} fill={read ? 'plain' : 'unread'} padding="none">
      <Pressable
        role="button"
        onPress={() => onOpen(item)}
        className="flex-row items-center gap-3 px-3 py-2.5 active:opacity-70"
      >
        {!large && (
          <View className="rounded-control bg-card p-1">
            <IconChip icon={icon} tint={tint} size={38} />
          </View>
        )}
        <View className="flex-1">
          <Text variant={read ? 'body' : 'strong'} numberOfLines={2}>
            {title}
          </Text>
          <View className={classes('gap-0.5', !read && 'pe-8')}>
            {body ? (
              <Text variant="small" color="muted">
                {body}
              </Text>
            ) : null}
            <View className="flex-row flex-wrap items-center gap-x-2">
              {expiresAt && <RequestState outcome={outcome} expiresAt={expiresAt} />}
              <Text variant="caption" color="muted">
                {format.time(createdAt)}
              </Text>
            </View>
          </View>
        </View>
      </Pressable>
      {!read && (
        <IconButton
          icon="check"
          variant="plain"
          label={t('notifications.markRead', { title })}
          onPress={() => onRead(item)}
          className="absolute bottom-1 end-1"
        />
      )}
    </Card>
  );
}
