import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOnline } from '../../stores/connection';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="mx-gutter my-1 flex-row flex-wrap items-center gap-x-2 rounded-box bg-slate px-3 py-2"
    >
      <Icon name="cloud-off-outline" size={18} color="white" />
      <Text variant="label" color="white">
        {t('common.offline')}
      </Text>
      <Text variant="small" color="white" className="max-w-full">
        {t('common.offlineDetail')}
      </Text>
    </View>
  );
}
