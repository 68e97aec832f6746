import { MAX_PRICE } from '#rules/limits';
import { keepFigure } from '#rules/money';
import { missingForReview } from '#rules/profileReview';
import { Account } from '../../models/Account.js';
import { Provider } from '../../models/Provider.js';
import { Qualification } from '../../models/Qualification.js';
import { Refusal } from '../../utils/Refusal.js';
import { lockAccount } from '../auth/accountLock.js';
import { replacePhoto } from '../media/attachments.js';
import { rebuildTotals } from '../money/totals.js';
import { emptyInbox, notify } from '../notifications/notify.js';
import { asProvider, readProvider, transact } from '../support/transactions.js';

export function ratingOf({ stars }) {
  const ratingCount = stars.reduce((sum, count) => sum + count, 0);
  const points = stars.reduce((sum, count, index) => sum + count * (index + 1), 0);
  return { ratingAvg: ratingCount && Math.round((points / ratingCount) * 100) / 100, ratingCount };
}

/** What anyone may know of a provider. */
export const presentPublicProvider = (provider) => ({
  id: provider._id,
  type: provider.type,
  displayName: provider.displayName,
  city: provider.city,
  bio: provider.bio,
  languages: provider.languages,
  photoUrl: provider.photoUrl,
  yearsExperience: provider.yearsExperience,
  baseHourlyRate: provider.baseHourlyRate,
  currency: provider.currency,
  timeZone: provider.timeZone,
  capacity: provider.capacity,
  status: provider.status,
  ...ratingOf(provider),
  createdAt: provider.createdAt,
});

export const presentProvider = (provider) => ({
  ...presentPublicProvider(provider),
  authUserId: provider._id,
  statusNote: provider.statusNote,
  paused: provider.paused,
  weekStartsOn: provider.weekStartsOn,
  currencyLocked: provider.currencyLocked,
});

/** Saves changes to a locked provider, tells their devices, and returns the changed provider. */
export function changeProvider(unit, provider, changes) {
  unit.update(Provider, { _id: provider._id }, { $set: changes });
  unit.emit(provider._id, 'profile:changed', { id: provider._id });
  return { ...provider, ...changes };
}

export const createProfile = (actor, input) =>
  transact(actor, async (unit) => {
    await lockAccount(unit);
    if (await Provider.exists({ _id: actor.id }).session(unit.session)) {
      throw new Refusal(409, 'profile_exists');
    }
    await replacePhoto(unit, null, input.photoUrl);
    const provider = unit.insert(Provider, {
      _id: actor.id,
      photoUrl: null,
      weekStartsOn: 1,
      ...input,
      yearsExperience: 0,
      baseHourlyRate: 0,
      currencyLocked: false,
      capacity: 1,
      status: 'draft',
      statusNote: '',
      paused: false,
      availability: { rules: [], exceptions: [] },
      services: [],
      stars: [0, 0, 0, 0, 0],
      wallet: { available: 0, pending: 0, nextReleaseAt: null },
      inbox: emptyInbox(),
      unreadChats: 0,
      createdAt: unit.now,
    });
    return presentProvider(provider);
  });

export async function readProfile(actor) {
  const [provider, account] = await Promise.all([
    readProvider(actor.id),
    Account.findById(actor.id).lean(),
  ]);
  return { ...presentProvider(provider), contact: account?.target };
}

export const rereadProfile = async (actor) => presentProvider(await readProvider(actor.id));

/** An individual's approval does not cover a centre, which may take 50 bookings at once. */
async function reviewAsCentre(unit) {
  const notice = { kind: 'verification', refId: unit.actor.id, textKey: 'profile_pending' };
  await notify(unit, unit.actor, notice, { insist: true });
  return { status: 'pending', statusNote: '' };
}

export const editProfile = (actor, input) =>
  asProvider(actor, async (unit, provider) => {
    const changes = { ...input };
    if (input.currency && input.currency !== provider.currency) {
      if (provider.currencyLocked) throw new Refusal(409, 'currency_locked');
      const carry = (price) =>
        Math.min(keepFigure(price, provider.currency, input.currency), MAX_PRICE);
      changes.baseHourlyRate ??= carry(provider.baseHourlyRate);
      changes.services = provider.services.map((one) => ({ ...one, price: carry(one.price) }));
    }
    if (input.timeZone && input.timeZone !== provider.timeZone) {
      await rebuildTotals(unit, { ...provider, timeZone: input.timeZone });
    }
    if (input.type && input.type !== 'centre') changes.capacity = 1;
    if (input.type === 'centre' && provider.type !== 'centre' && provider.status === 'approved') {
      Object.assign(changes, await reviewAsCentre(unit));
    }
    await replacePhoto(unit, provider.photoUrl, input.photoUrl);
    return presentProvider(changeProvider(unit, provider, changes));
  });

export const submitProfile = (actor) =>
  asProvider(actor, async (unit, provider) => {
    if (provider.status !== 'draft') throw new Refusal(409, 'already_submitted');

    const own = { providerId: actor.id };
    const missing = missingForReview({
      ...provider,
      ruleCount: provider.availability.rules.length,
      qualificationCount: await Qualification.countDocuments(own).session(unit.session),
    });
    if (missing.length > 0) {
      const fields = Object.fromEntries(missing.map((field) => [field, `missing.${field}`]));
      throw new Refusal(422, 'profile_incomplete', { fields });
    }

    const toVerify = { $set: { verification: 'pending' } };
    unit.update(Qualification, { ...own, verification: 'unverified' }, toVerify, { many: true });
    return presentProvider(changeProvider(unit, provider, { status: 'pending', statusNote: '' }));
  });
