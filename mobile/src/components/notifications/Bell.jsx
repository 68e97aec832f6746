import { useTranslation } from 'react-i18next';

import { openScreen } from '../../services/navigator';
import { IconButton } from '../common/IconButton';

export function Bell({ count }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="bell-outline"
      variant="onNavy"
      label={t('notifications.title')}
      count={count}
      onPress={() => openScreen('Notifications')}
    />
  );
}
