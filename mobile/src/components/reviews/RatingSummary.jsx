import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { RATINGS, Stars } from './Stars';

function ShareBar({ rating, count, total }) {
  const { t } = useTranslation();
  const label = t('reviews.share', { rating, reviews: t('reviews.total', { count }) });
  return (
    <View accessible role="img" aria-label={label} className="flex-row items-center gap-2">
      <Text variant="label">{rating}</Text>
      <View className="h-2 flex-1 flex-row overflow-hidden rounded-full bg-cream-line">
        <View className="rounded-full bg-orange" style={{ width: `${(count / total) * 100}%` }} />
      </View>
      <Text variant="small" color="muted" align="end" className="min-w-6">
        {count}
      </Text>
    </View>
  );
}

export function RatingSummary({ ratingAvg, ratingCount, distribution }) {
  const { t } = useTranslation();
  return (
    <Card fill="cream" className="flex-row items-center gap-5">
      <View className="items-center gap-1">
        <Text variant="title">{ratingAvg.toFixed(1)}</Text>
        <Stars rating={ratingAvg} />
        <Text variant="small" color="muted">
          {t('reviews.total', { count: ratingCount })}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        {[...RATINGS].reverse().map((rating) => (
          <ShareBar key={rating} rating={rating} count={distribution[rating]} total={ratingCount} />
        ))}
      </View>
    </Card>
  );
}
