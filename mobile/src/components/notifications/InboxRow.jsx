import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { lookOf } from '../../config/notificationKinds';
import { useFormat } from '../../hooks/useFormat';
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
  const { icon, tint } = lookOf(item);

  return (
    <Card
      role="article"
      aria-label={title}
      fill={read ? 'white' : 'unread'}
      padding="none"
      className="flex-row items-center"
    >
      <Pressable
        role="button"
        onPress={() => onOpen(item)}
        className={classes(
          'flex-1 flex-row items-center gap-3 py-2.5 ps-3 active:opacity-70',
          read && 'pe-4',
        )}
      >
        <IconChip icon={icon} tint={tint} />
        <View className="flex-1">
          <Text variant={read ? 'body' : 'strong'} numberOfLines={2}>
            {title}
          </Text>
          {body ? (
            <Text variant="small" color="muted">
              {body}
            </Text>
          ) : null}
          <View className="flex-row flex-wrap items-center gap-x-2 pt-0.5">
            {expiresAt && <RequestState outcome={outcome} expiresAt={expiresAt} />}
            <Text variant="caption" color="muted">
              {format.time(createdAt)}
            </Text>
          </View>
        </View>
      </Pressable>
      {!read && (
        <IconButton
          icon="check-circle-outline"
          variant="plain"
          label={t('notifications.markRead', { title })}
          onPress={() => onRead(item)}
          className="me-1"
        />
      )}
    </Card>
  );
}
