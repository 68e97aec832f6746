import { HOLDING_STATUSES, statusAt } from '#rules/bookingStates';
import { Account } from '../../models/Account.js';
import { Booking } from '../../models/Booking.js';
import { Provider } from '../../models/Provider.js';
import { Receipt, WITH_REPLY } from '../../models/Receipt.js';
import { log } from '../../utils/log.js';
import { Refusal } from '../../utils/Refusal.js';
import { rememberRevoked, revokeDevices } from '../auth/revocations.js';
import { expiryRowOf } from '../bookings/present.js';
import { waitingAt } from '../bookings/read.js';
import { applyTransition } from '../bookings/transition.js';
import { purgeMedia, removeFilesOf } from '../media/purge.js';
import { hasOpenSettlement } from '../money/settlements.js';
import { walletAt } from '../money/wallet.js';
import { asProvider, readProvider, transact } from '../support/transactions.js';
import { eraseProvider } from './erasure.js';

async function findBlocker(providerId, session) {
  const held = { providerId, status: HOLDING_STATUSES };
  if (await Booking.exists(held, { session })) return 'bookings_open';
  return (await hasOpenSettlement(providerId, session)) ? 'settlement_open' : null;
}

/** What the app shows before it asks for confirmation. */
export async function previewDeletion(actor) {
  const now = new Date();
  const { available, pending, currency } = await walletAt(await readProvider(actor.id), now);
  const blockedBy = await findBlocker(actor.id);
  return {
    blockedBy,
    ...(blockedBy && { message: actor.t(`errors.${blockedBy}`, { context: 'deleting' }) }),
    balance: available + pending,
    currency,
    openRequests: await Booking.countDocuments({ providerId: actor.id, ...waitingAt(now) }),
  };
}

async function closeRequests(unit, provider) {
  const rejection = { at: unit.now, by: 'provider', reasonCode: 'account_closed' };
  const open = { providerId: provider._id, status: 'requested' };
  for (const request of await Booking.find(open).session(unit.session).lean()) {
    const lapsed = statusAt(request, unit.now) === 'expired';
    const [action, row] = lapsed ? ['expire', expiryRowOf(request)] : ['reject', rejection];
    await applyTransition(unit, provider, request, action, row);
  }
}

async function closeAccount(unit, provider) {
  const accountId = unit.actor.id;
  if (provider) {
    const blocker = await findBlocker(accountId, unit.session);
    if (blocker) throw new Refusal(409, blocker, { values: { context: 'deleting' } });
    await closeRequests(unit, { ...provider, displayName: '' });
    await eraseProvider(unit, accountId);
  }
  removeFilesOf(unit, accountId);
  unit.remove(Receipt, { accountId, ...WITH_REPLY });
  unit.remove(Account, { _id: accountId });
  return revokeDevices(unit, { accountId });
}

/** Someone who gave up during onboarding has an account, and no profile to lock. */
const closeUnlessOnboarded = async (unit) =>
  (await Provider.exists({ _id: unit.actor.id }).session(unit.session)) ? null : closeAccount(unit);

export async function deleteAccount(actor) {
  const deviceIds = await transact(actor, closeUnlessOnboarded);
  rememberRevoked(deviceIds ?? (await asProvider(actor, closeAccount)));
  try {
    while (await purgeMedia());
  } catch (error) {
    log.warn({ err: error }, 'A deleted account’s files are left to the purge job');
  }
}
