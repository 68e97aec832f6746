import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { Note } from '../common/Note';

export function ExpectedNote({ expected }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!expected?.count) return null;
  return (
    <Note
      icon="calendar-clock"
      title={t('earnings.expected', { amount: format.money(expected.net) })}
      message={t('earnings.expectedFrom', { count: expected.count })}
    />
  );
}
