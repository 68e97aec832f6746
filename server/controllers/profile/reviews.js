import { Booking } from '../../models/Booking.js';
import { Provider } from '../../models/Provider.js';
import { Review } from '../../models/Review.js';
import { found, Refusal } from '../../utils/Refusal.js';
import { findOwnBooking } from '../bookings/queries.js';
import { notify } from '../notifications/notify.js';
import { presentPage, readPage, withId } from '../support/paging.js';
import { readProvider, withProvider } from '../support/transactions.js';
import { ratingOf } from './profile.js';

export async function listReviews(actor, query) {
  const [page, provider] = await Promise.all([
    readPage(Review, { providerId: actor.id }, query, { by: 'createdAt' }),
    readProvider(actor.id, { stars: 1 }),
  ]);
  const distribution = Object.fromEntries(provider.stars.map((count, index) => [index + 1, count]));
  return { ...presentPage(page), ...ratingOf(provider), distribution };
}

export const readOwnReview = async (actor, { id }) =>
  withId(found(await Review.findOne({ _id: id, parentId: actor.id }).lean()));

export async function reviewBooking(actor, { id, rating, text }) {
  const { providerId, status, parent } = await findOwnBooking(actor, id);
  if (status !== 'completed') throw new Refusal(409, 'not_completed');

  return withProvider(actor, providerId, async (unit) => {
    const ofBooking = { providerId, bookingId: id };
    if (await Review.exists(ofBooking).session(unit.session)) {
      throw new Refusal(409, 'already_reviewed');
    }
    const review = unit.insert(Review, {
      ...ofBooking,
      parentId: actor.id,
      parentName: parent.displayName,
      rating,
      text,
      createdAt: unit.now,
    });
    unit.update(Provider, { _id: providerId }, { $inc: { [`stars.${rating - 1}`]: 1 } });
    unit.update(Booking, { _id: id }, { $set: { reviewed: true } });
    await notify(
      unit,
      { id: providerId, role: 'provider' },
      {
        kind: 'review',
        refId: review._id,
        textKey: 'review_received',
        params: { name: parent.displayName, rating },
        fromId: actor.id,
      },
    );
    return withId(review);
  });
}
