import { Provider } from '../../models/Provider.js';
import { Qualification } from '../../models/Qualification.js';
import { fieldRefusal, found, Refusal } from '../../utils/Refusal.js';
import { notify } from '../notifications/notify.js';
import { changeProvider, presentProvider } from '../profile/profile.js';
import { presentPage, readPage, withId } from '../support/paging.js';
import { readProvider, withProvider } from '../support/transactions.js';

// Only the provider moves a profile out of draft, by submitting it.
const STATUS_MOVES = {
  draft: [],
  pending: ['approved', 'draft', 'suspended'],
  approved: ['suspended'],
  suspended: ['approved', 'draft'],
};

const recipientOf = ({ _id }) => ({ id: _id, role: 'provider' });

async function withQualifications(providers) {
  const all = await Qualification.find({ providerId: providers.map(({ _id }) => _id) }).lean();
  return (provider) => ({
    ...presentProvider(provider),
    qualifications: all.filter(({ providerId }) => providerId === provider._id).map(withId),
  });
}

export async function listProvidersForVetting(actor, query) {
  const filter = { status: { $in: query.status ? [query.status] : Object.keys(STATUS_MOVES) } };
  const page = await readPage(Provider, filter, query, { by: 'createdAt' });
  return presentPage(page, await withQualifications(page.rows));
}

export async function readProviderForVetting(actor, { id }) {
  const provider = await readProvider(id);
  return (await withQualifications([provider]))(provider);
}

export function setProviderStatus(actor, { id, status, note = '' }) {
  if (status === 'draft' && !note) throw fieldRefusal('note', 'note_required');
  return withProvider(actor, id, async (unit, provider) => {
    if (status === provider.status) return presentProvider(provider);
    if (!STATUS_MOVES[provider.status].includes(status)) {
      throw new Refusal(409, 'status_change', { values: { from: provider.status, to: status } });
    }

    await notify(unit, recipientOf(provider), {
      kind: 'verification',
      refId: id,
      textKey: `profile_${status}`,
      params: { note },
    });
    return presentProvider(changeProvider(unit, provider, { status, statusNote: note }));
  });
}

export async function setVerification(actor, { id, verification, note = '' }) {
  const { providerId } = found(await Qualification.findById(id).lean());
  return withProvider(actor, providerId, async (unit, provider) => {
    const before = found(await Qualification.findById(id).session(unit.session).lean());
    unit.update(Qualification, { _id: id }, { $set: { verification, note } });
    unit.emit(providerId, 'profile:changed', { id: providerId });
    if (verification !== before.verification && ['verified', 'rejected'].includes(verification)) {
      await notify(unit, recipientOf(provider), {
        kind: 'verification',
        refId: id,
        textKey: `qualification_${verification}`,
        params: { title: before.title, note },
      });
    }
    return withId({ ...before, verification, note });
  });
}
