import { HOLDING_STATUSES } from '#rules/bookingStates';
import { HOUR } from '#rules/durations';
import { MAX_COUNT } from '#rules/limits';
import { dateOfUtc } from '#rules/localDates';
import { Booking } from '../../models/Booking.js';
import { Child } from '../../models/Child.js';
import { readPhone } from '../../utils/contacts.js';
import { fieldRefusal, found, InvalidInput, requireRoom } from '../../utils/Refusal.js';
import { lockAccount } from '../auth/accountLock.js';
import { presentPage, readPage, withId } from '../support/paging.js';
import { transact } from '../support/transactions.js';

// A parent has no time zone, so "today" is the latest date anywhere.
const LARGEST_UTC_OFFSET = 14 * HOUR;

const NO_NOTES = { allergies: '', medicalNotes: '', emergencyName: '', emergencyPhone: '' };

function checkChild(actor, input) {
  if (input.birthDate > dateOfUtc(Date.now() + LARGEST_UTC_OFFSET)) {
    throw fieldRefusal('birthDate', 'future_birth');
  }
  if (!input.emergencyPhone) return input;
  const emergencyPhone = readPhone(input.emergencyPhone);
  if (!emergencyPhone) throw new InvalidInput({ emergencyPhone: actor.t('problems.phone') });
  return { ...input, emergencyPhone };
}

const findOwn = async (actor, id, session) =>
  found(await Child.findOne({ _id: id, parentId: actor.id }, null, { session }).lean());

export const listChildren = async (actor, query) =>
  presentPage(
    await readPage(Child, { parentId: actor.id }, query, { by: 'createdAt', ascending: true }),
  );

export const readChild = async (actor, { id }) => withId(await findOwn(actor, id));

export const addChild = (actor, input) =>
  transact(actor, async (unit) => {
    const fields = { parentId: actor.id, ...NO_NOTES, ...checkChild(actor, input) };
    await lockAccount(unit);
    const count = await Child.countDocuments({ parentId: actor.id }).session(unit.session);
    requireRoom(count + 1, MAX_COUNT.childrenPerParent);
    return withId(unit.insert(Child, { ...fields, createdAt: unit.now }));
  });

export const editChild = (actor, { id, ...input }) =>
  transact(actor, async (unit) => {
    const changes = checkChild(actor, input);
    await lockAccount(unit);
    const child = { ...(await findOwn(actor, id, unit.session)), ...changes };
    unit.update(Child, { _id: id }, { $set: changes });

    const withChild = { parentId: actor.id, 'children.id': id };
    const copy = { id, name: child.name, birthDate: child.birthDate };
    unit.update(Booking, withChild, { $set: { 'children.$': copy } }, { many: true });

    // A new allergy must reach a carer who has the booking open.
    const inCare = await Booking.find(
      { ...withChild, status: HOLDING_STATUSES },
      'providerId status',
    )
      .session(unit.session)
      .lean();
    for (const { _id, providerId, status } of inCare) {
      unit.emit(providerId, 'booking:changed', { id: _id, status });
    }
    return withId(child);
  });
