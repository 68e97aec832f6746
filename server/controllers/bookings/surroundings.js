import { TRAVEL_MARGIN } from '#rules/acceptance';
import { HOLDING_STATUSES } from '#rules/bookingStates';
import { overlaps } from '#rules/intervals';
import { Booking, BY_DAY } from '../../models/Booking.js';
import { Provider } from '../../models/Provider.js';
import { found } from '../../utils/Refusal.js';
import { liveProvider } from '../support/transactions.js';
import { ONE_BATCH, onDaysOf } from './queries.js';

const DECIDING_FIELDS = { type: 1, status: 1, capacity: 1, timeZone: 1, availability: 1 };

// The driver pays for each row and each Date, so outlines travel in bundles and with numbers.
const IN_BUNDLES = {
  // Waiting requests are limited for each parent, which keeps a bundle below a row's 16 MB.
  _id: { $cond: [{ $eq: ['$status', 'requested'] }, '$parentId', null] },
  outlines: {
    $push: {
      id: '$_id',
      parentId: '$parentId',
      parentName: '$parent.displayName',
      childCount: '$childCount',
      status: '$status',
      start: { $toDouble: '$start' },
      end: { $toDouble: '$end' },
      expiresAt: { $toDouble: '$expiresAt' },
    },
  },
};

/** In one round trip: the provider, and its other waiting and held bookings near the requests. */
export async function readSurroundings(providerId, requests) {
  const spans = requests.map(({ start, end }) => ({
    start: start - TRAVEL_MARGIN,
    end: end + TRAVEL_MARGIN,
  }));
  const onThoseDays = {
    ...onDaysOf(providerId, spans, ['requested', ...HOLDING_STATUSES]),
    // Another phone may have just accepted one of these: it must not block itself.
    _id: { $nin: requests.map(({ id }) => id) },
  };
  const ofProvider = [{ $match: liveProvider(providerId) }, { $project: DECIDING_FIELDS }];
  const stages = [
    { $match: onThoseDays },
    { $group: IN_BUNDLES },
    { $unionWith: { coll: Provider.collection.name, pipeline: ofProvider } },
  ];
  const rows = await Booking.collection
    .aggregate(stages, { hint: BY_DAY, batchSize: ONE_BATCH })
    .toArray();
  return {
    provider: found(rows.find(({ outlines }) => !outlines)),
    others: rows
      .flatMap(({ outlines = [] }) => outlines)
      .filter((other) => spans.some((span) => overlaps(other, span))),
  };
}
