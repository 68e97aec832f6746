import { bucketAt, kindOfRow } from '@childcare/rules/ledger';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BUCKET_LOOKS } from '../../config/moneyLooks';
import { useFormat } from '../../hooks/useFormat';
import { useFromClock } from '../../hooks/useNow';
import { referenceOf } from '../../utils/bookings';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { MenuRow } from '../common/MenuRow';
import { Note } from '../common/Note';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { Hero } from './Hero';

function Breakdown({ row }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Card padding="tight" className="gap-3">
      <DetailRow label={t('transactions.gross')} value={money(row.gross)} />
      <DetailRow label={t('transactions.fee')} value={money(-row.fee)} />
      <View className="h-px bg-line" />
      <DetailRow label={t('transactions.net')} value={money(row.amount)} color="green" />
    </Card>
  );
}

export function TransactionDetails({ row }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const bucket = useFromClock((now) => bucketAt(row, now));
  const kind = kindOfRow(row);
  const facts = [
    ['parent', 'account-outline', row.parentName],
    ['care', 'calendar-outline', row.start && format.moment(row.start)],
    ['reference', 'pound', row.bookingId && referenceOf(row.bookingId)],
    ['length', 'timer-outline', row.minutes && format.duration(row.minutes)],
    ['refundedAmount', 'cash-refund', kind === 'refund' && format.money(row.refundedAmount)],
    ['recorded', 'clock-outline', format.moment(row.createdAt)],
    [`release.${bucket}`, 'wallet-outline', row.releaseAt && format.moment(row.releaseAt)],
  ].filter(([, , value]) => value);

  return (
    <>
      <Hero
        label={t(`transactionTypes.${kind}`)}
        amount={format.money(row.amount, { signed: true })}
      >
        {kind === 'earning' && (
          <Pill label={t(`wallet.${bucket}`)} className="self-start" {...BUCKET_LOOKS[bucket]} />
        )}
        <Text variant="small" color="on-navy">
          {t(`transactions.why.${kind}`)}
        </Text>
      </Hero>
      {row.reason && <Note title={t('transactions.reason')} message={row.reason} />}
      {kind === 'earning' && <Breakdown row={row} />}
      <Card padding="tight" className="gap-3">
        {facts.map(([name, icon, value]) => (
          <DetailRow key={name} icon={icon} label={t(`transactions.${name}`)} value={value} />
        ))}
      </Card>
      {row.bookingId && (
        <MenuRow
          icon="calendar-check-outline"
          label={t('transactions.openBooking')}
          onPress={() => navigation.navigate('BookingDetail', { id: row.bookingId })}
        />
      )}
      {row.settlementId && (
        <MenuRow
          icon="bank-outline"
          label={t('transactions.openSettlement')}
          onPress={() => navigation.navigate('Settlement', { id: row.settlementId })}
        />
      )}
    </>
  );
}
