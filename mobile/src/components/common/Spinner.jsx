import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../../theme/palette';

export function Spinner({ color = 'navy-ink', size = 'small' }) {
  const { t } = useTranslation();
  const colors = usePalette();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} size={size} />;
}
