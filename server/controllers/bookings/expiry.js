import { Booking } from '../../models/Booking.js';
import { sweepProviders } from '../support/sweeps.js';
import { expiryRowOf } from './present.js';
import { applyTransition } from './transition.js';

const PER_TRANSACTION = 50;

const lapsedAt = (now) => ({ status: 'requested', expiresAt: { $lte: now } });

/** Stores the expiries that readers already see, and tells both sides. */
export const expireRequests = () =>
  sweepProviders(Booking, lapsedAt(new Date()), async (unit, provider) => {
    const lapsed = await Booking.find({ providerId: provider._id, ...lapsedAt(unit.now) })
      .limit(PER_TRANSACTION)
      .session(unit.session)
      .lean();
    for (const booking of lapsed) {
      await applyTransition(unit, provider, booking, 'expire', expiryRowOf(booking));
    }
  });
