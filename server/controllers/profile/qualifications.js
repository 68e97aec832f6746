import { MAX_COUNT } from '#rules/limits';
import { localDateOf } from '#rules/zones';
import { Qualification } from '../../models/Qualification.js';
import { newId } from '../../utils/ids.js';
import { fieldRefusal, found, requireRoom } from '../../utils/Refusal.js';
import { attachMedia, detachMedia } from '../media/attachments.js';
import { presentPage, readPage, withId } from '../support/paging.js';
import { asProvider } from '../support/transactions.js';

const findOwn = async (actor, id, session) =>
  found(await Qualification.findOne({ _id: id, providerId: actor.id }, null, { session }).lean());

function checkYear(unit, provider, year) {
  const thisYear = Number(localDateOf(unit.now, provider.timeZone).slice(0, 4));
  if (year > thisYear) throw fieldRefusal('year', 'future_year');
}

async function attachCertificate(unit, recordId, url) {
  const use = { recordId, readers: ['operator'] };
  return (await attachMedia(unit, { url, field: 'fileUrl', kinds: ['image', 'pdf'], ...use })).kind;
}

export const listQualifications = async (actor, query) =>
  presentPage(
    await readPage(Qualification, { providerId: actor.id }, query, {
      by: 'createdAt',
      ascending: true,
    }),
  );

export const readQualification = async (actor, { id }) => withId(await findOwn(actor, id));

export const addQualification = (actor, input) =>
  asProvider(actor, async (unit, provider) => {
    checkYear(unit, provider, input.year);
    const own = { providerId: actor.id };
    const count = await Qualification.countDocuments(own).session(unit.session);
    requireRoom(count + 1, MAX_COUNT.qualifications);
    const _id = newId();
    return withId(
      unit.insert(Qualification, {
        _id,
        ...own,
        ...input,
        fileType: await attachCertificate(unit, _id, input.fileUrl),
        verification: provider.status === 'draft' ? 'unverified' : 'pending',
        note: '',
        createdAt: unit.now,
      }),
    );
  });

export const editQualification = (actor, { id, ...input }) =>
  asProvider(actor, async (unit, provider) => {
    checkYear(unit, provider, input.year);
    const before = await findOwn(actor, id, unit.session);
    if (Object.keys(input).every((field) => input[field] === before[field])) return withId(before);

    const verification = before.verification === 'unverified' ? 'unverified' : 'pending';
    const changes = { ...input, verification, note: '' };
    if (input.fileUrl && input.fileUrl !== before.fileUrl) {
      changes.fileType = await attachCertificate(unit, id, input.fileUrl);
      detachMedia(unit, { url: before.fileUrl, recordId: id });
    }
    unit.update(Qualification, { _id: id }, { $set: changes });
    return withId({ ...before, ...changes });
  });

export const removeQualification = (actor, { id }) =>
  asProvider(actor, async (unit) => {
    const { fileUrl } = await findOwn(actor, id, unit.session);
    detachMedia(unit, { url: fileUrl, recordId: id });
    unit.remove(Qualification, { _id: id });
  });
