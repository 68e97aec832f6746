import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { requestTestAlert } from '../../api/notifications';
import { useConnectionStore } from '../../stores/connection';
import { showToast } from '../../stores/toast';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ErrorNote } from '../common/ErrorNote';
import { IconChip } from '../common/IconChip';
import { Text } from '../common/Text';

const LOOKS = {
  live: { icon: 'access-point', tint: 'green' },
  connecting: { icon: 'sync', tint: 'amber' },
  offline: { icon: 'cloud-off-outline', tint: 'grey' },
};

const stateOf = ({ online, live }) => (online ? (live ? 'live' : 'connecting') : 'offline');

export function ConnectionCard() {
  const { t } = useTranslation();
  const state = useConnectionStore(stateOf);
  const test = useMutation({
    mutationFn: requestTestAlert,
    onSuccess: ({ textedTo }) =>
      showToast(t(textedTo ? 'alertSettings.testTexted' : 'alertSettings.testSent')),
  });

  return (
    <Card padding="tight" className="gap-3">
      <View role="status" className="flex-row items-center gap-3">
        <IconChip {...LOOKS[state]} />
        <View className="flex-1">
          <Text variant="strong">{t(`alertSettings.${state}`)}</Text>
          <Text variant="small" color="muted">
            {t(state === 'live' ? 'alertSettings.liveDetail' : 'alertSettings.waitingDetail')}
          </Text>
        </View>
      </View>
      <ErrorNote error={test.error} />
      <Button
        compact
        variant="secondary"
        icon="bell-ring-outline"
        label={t('alertSettings.sendTest')}
        busy={test.isPending}
        disabled={state === 'offline'}
        onPress={test.mutate}
      />
    </Card>
  );
}
