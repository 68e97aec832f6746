import { RELEASE_AFTER } from '@childcare/rules/ledger';
import { PLATFORM_FEE_PERCENT } from '@childcare/rules/pricing';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useFromClock } from '../../hooks/useNow';
import { breakable } from '../../utils/breakable';
import { Card } from '../common/Card';
import { IconLine } from '../common/IconLine';
import { SectionTitle } from '../common/SectionTitle';
import { Text } from '../common/Text';

function PriceLine({ label, detail, amount, variant = 'body' }) {
  return (
    <View accessible role="group" aria-label={`${label} ${amount}`}>
      <View className="flex-row flex-wrap gap-x-3">
        <Text variant={variant} className="max-w-full">
          {label}
        </Text>
        <Text variant={variant} align="end" className="max-w-full grow">
          {breakable(amount)}
        </Text>
      </View>
      {detail && (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

function Release({ completedAt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const releaseAt = Date.parse(completedAt) + RELEASE_AFTER;
  const text = useFromClock((now) =>
    t(`bookings.release.${now < releaseAt ? 'pending' : 'available'}`, {
      when: format.dayTime(releaseAt, now),
    }),
  );
  return <IconLine icon="wallet-outline" text={text} />;
}

/** What the platform takes, what the provider keeps and, once it is earned, from when. */
function Share({ booking: { platformFee, providerNet, statusHistory } }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const completion = statusHistory.find(({ status }) => status === 'completed');
  return (
    <>
      <PriceLine
        label={t('bookings.price.fee', { percent: PLATFORM_FEE_PERCENT })}
        amount={money(-platformFee)}
      />
      <View className="rounded-control border border-amber-line bg-amber-tint px-4 py-3">
        <PriceLine variant="lead" label={t('bookings.price.net')} amount={money(providerNet)} />
      </View>
      {completion && <Release completedAt={completion.at} />}
    </>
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
        {!refunded && <Share booking={booking} />}
        <IconLine
          icon={refunded ? 'cash-refund' : 'credit-card-outline'}
          color="muted"
          text={t(`bookings.payment.${booking.paymentStatus}`)}
        />
      </Card>
    </>
  );
}
