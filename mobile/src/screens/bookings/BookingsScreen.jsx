import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';

export default function BookingsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Bookings')} />;
}
