import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import colors from '../../theme/colors.json';

export function Spinner({ color = 'navy', size = 'small' }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} size={size} />;
}
