import { checkAcceptance } from '#rules/acceptance';
import { HOLDING_STATUSES, transitionRefusal } from '#rules/bookingStates';
import { Refusal } from '../../utils/Refusal.js';
import { wordRefusal } from '../support/refusals.js';
import { withProvider } from '../support/transactions.js';
import { presentBooking } from './present.js';
import { findOverlapping, findOwnBooking } from './queries.js';
import { applyTransition } from './transition.js';
import { evidenceOf } from './verdicts.js';

async function requirePlace({ session, now }, provider, request) {
  const held = await findOverlapping(provider._id, request, HOLDING_STATUSES, session);
  const verdict = checkAcceptance(request, { provider, held, now });
  if (!verdict.ok) throw new Refusal(409, verdict.code, { details: evidenceOf(verdict) });
}

/** The controller for one action of the transition table, for a provider or a parent. */
export const takeAction =
  (action) =>
  async (actor, { id, reason, reasonCode }) => {
    const providerId =
      actor.role === 'provider' ? actor.id : (await findOwnBooking(actor, id)).providerId;

    return withProvider(actor, providerId, async (unit, provider) => {
      const booking = await findOwnBooking(actor, id, unit.session);
      const code = transitionRefusal(booking, action, actor.role, unit.now);
      const { status } = booking;
      if (code) throw new Refusal(409, code, { values: { context: status }, details: { status } });
      if (action === 'accept') await requirePlace(unit, provider, booking);

      const row = {
        at: unit.now,
        by: actor.role,
        ...(reason && { reason }),
        ...(reasonCode && { reasonCode }),
      };
      const changed = await applyTransition(unit, provider, booking, action, row);
      return presentBooking(changed, actor, unit.now);
    });
  };

/** The same action on several bookings, in order. Each succeeds or is refused by itself. */
export const takeActionOnMany =
  (action) =>
  async (actor, { ids, ...reason }) => {
    const results = [];
    for (const id of ids) {
      try {
        const { status } = await takeAction(action)({ ...actor, riders: [] }, { id, ...reason });
        results.push({ id, ok: true, status });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { code, message } = wordRefusal(error, actor.t);
        results.push({ id, ok: false, error: { code, message } });
      }
    }
    return { results };
  };
