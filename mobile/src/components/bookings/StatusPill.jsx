import { useTranslation } from 'react-i18next';

import { STATUS_LOOKS } from '../../config/bookingLooks';
import { Pill } from '../common/Pill';

export function StatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill tint={STATUS_LOOKS[status].tint} label={t(`bookings.status.${status}`)} />;
}
