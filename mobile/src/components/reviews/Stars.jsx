import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../common/Icon';

export const RATINGS = [1, 2, 3, 4, 5];

function starFor(share) {
  if (share >= 0.75) return 'star';
  return share >= 0.25 ? 'star-half-full' : 'star-outline';
}

export function Stars({ rating }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.outOfFive', { rating })}
      className="flex-row"
    >
      {RATINGS.map((star) => (
        <Icon key={star} name={starFor(rating - star + 1)} size={18} color="orange" />
      ))}
    </View>
  );
}
