import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/common/Button';
import { ChoicePills } from '../../components/common/ChoicePills';
import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { InboxRow } from '../../components/notifications/InboxRow';
import { useInbox, useReadMutation } from '../../hooks/useInbox';
import { notifier } from '../../services/notifications/notifier';

const open = (item) => notifier.openTarget(item.refId, item);

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const [unreadOnly, setUnreadOnly] = useState(false);
  const inbox = useInbox(unreadOnly);
  const [readOne, readAll] = [useReadMutation(), useReadMutation()];
  const count = inbox.data?.pages[0].unreadCount;

  const toolbar = (
    <View className="flex-row flex-wrap items-center justify-between">
      <ChoicePills
        label={t('notifications.filter')}
        options={[
          { value: false, label: t('notifications.all') },
          { value: true, label: t('notifications.unread') },
        ]}
        value={unreadOnly}
        onChange={setUnreadOnly}
      />
      {count > 0 && (
        <Button
          compact
          variant="link"
          icon="check-all"
          label={t('notifications.markAllRead')}
          busy={readAll.isPending}
          onPress={() => readAll.mutate({ all: true })}
        />
      )}
    </View>
  );

  return (
    <Screen
      scroll={false}
      title={t('notifications.title')}
      subtitle={count > 0 ? t('notifications.unreadCount', { count }) : undefined}
      toolbar={toolbar}
      action={
        <IconButton
          icon="cog-outline"
          label={t('alertSettings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        key={String(unreadOnly)}
        query={inbox}
        gap={8}
        dayOf={(item) => item.createdAt}
        empty={
          unreadOnly
            ? { icon: 'check-all', message: t('notifications.noneUnread') }
            : { icon: 'bell-outline', message: t('notifications.none') }
        }
        renderItem={(item) => (
          <InboxRow item={item} onOpen={open} onRead={({ id }) => readOne.mutate({ ids: [id] })} />
        )}
      />
    </Screen>
  );
}
