import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { RatingSummary } from '../../components/reviews/RatingSummary';
import { ReviewEntry } from '../../components/reviews/ReviewEntry';
import { useReviews } from '../../hooks/useReviews';

export default function ReviewsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useReviews();
  const summary = query.data?.pages[0];
  return (
    <Screen scroll={false} title={t('reviews.title')} subtitle={t('reviews.subtitle')}>
      <PagedList
        query={query}
        header={summary?.ratingCount > 0 && <RatingSummary {...summary} />}
        empty={{ icon: 'star-outline', message: t('reviews.empty') }}
        renderItem={(review) => (
          <ReviewEntry
            review={review}
            onOpenBooking={() => navigation.navigate('BookingDetail', { id: review.bookingId })}
          />
        )}
      />
    </Screen>
  );
}
