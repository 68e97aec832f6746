import { PLATFORM_FEE_PERCENT } from '@childcare/rules/pricing';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { Card } from '../common/Card';
import { IconLine } from '../common/IconLine';
import { SectionTitle } from '../common/SectionTitle';
import { Text } from '../common/Text';

function PriceLine({ label, detail, amount, variant = 'body' }) {
  return (
    <View accessible role="group" aria-label={`${label} ${amount}`} className="flex-row gap-3">
      <View className="flex-1">
        <Text variant={variant}>{label}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text variant={variant} align="end">
        {amount}
      </Text>
    </View>
  );
}

export function PriceCard({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { money } = format;
  const quantities = {
    length: format.duration(booking.minutes),
    children: t('bookings.children', { count: booking.children.length }),
  };
  const refunded = booking.paymentStatus === 'refunded';

  return (
    <>
      <SectionTitle title={t('bookings.price.title')} />
      <Card padding="tight" className="gap-3">
        <PriceLine
          label={t('bookings.price.care')}
          detail={t('bookings.price.base', { price: money(booking.baseHourlyRate), ...quantities })}
          amount={money(booking.baseAmount)}
        />
        {booking.addOns.map(({ serviceId, name, price, unit, amount }) => (
          <PriceLine
            key={serviceId}
            label={name}
            detail={t(`bookings.price.${unit}`, { price: money(price), ...quantities })}
            amount={money(amount)}
          />
        ))}
        <View className="h-px bg-line" />
        <PriceLine
          variant="strong"
          label={t('bookings.price.subtotal')}
          amount={money(booking.subtotal)}
        />
        <PriceLine
          label={t('bookings.price.fee', { percent: PLATFORM_FEE_PERCENT })}
          amount={money(-booking.platformFee)}
        />
        {!refunded && (
          <View className="rounded-control border border-amber-line bg-amber-tint px-4 py-3">
            <PriceLine
              variant="lead"
              label={t('bookings.price.net')}
              amount={money(booking.providerNet)}
            />
          </View>
        )}
        <IconLine
          icon={refunded ? 'cash-refund' : 'credit-card-outline'}
          color="muted"
          text={t(`bookings.payment.${booking.paymentStatus}`)}
        />
      </Card>
    </>
  );
}
