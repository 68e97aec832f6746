import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { referenceOf } from '../../utils/bookings';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Stars } from './Stars';

export function ReviewEntry({ review, onOpenBooking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const reference = referenceOf(review.bookingId);
  return (
    <Card padding="tight" className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={review.parentName} />
        <View className="flex-1">
          <Text variant="strong">{review.parentName}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Stars rating={review.rating} />
            <Text variant="small" color="muted">
              {format.date(review.createdAt)}
            </Text>
          </View>
        </View>
      </View>
      {review.text ? <Text align="own">{review.text}</Text> : null}
      <Button
        compact
        variant="secondary"
        icon="calendar-check-outline"
        className="mt-1 max-w-full self-start"
        label={t('reviews.booking', { reference })}
        onPress={onOpenBooking}
      />
    </Card>
  );
}
