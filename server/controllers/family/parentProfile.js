import { Booking } from '../../models/Booking.js';
import { Conversation } from '../../models/Conversation.js';
import { Parent } from '../../models/Parent.js';
import { found, Refusal } from '../../utils/Refusal.js';
import { lockAccount } from '../auth/accountLock.js';
import { replacePhoto } from '../media/attachments.js';
import { emptyInbox } from '../notifications/notify.js';
import { transact } from '../support/transactions.js';

const presentParent = ({ _id, displayName, photoUrl }) => ({
  id: _id,
  displayName,
  photoUrl,
  chatUserId: _id,
});

export async function requireParent(actor, session) {
  const parent = await Parent.findById(actor.id, null, { session }).lean();
  if (!parent) throw new Refusal(409, 'profile_needed');
  return parent;
}

export const readParentProfile = async (actor) =>
  presentParent(found(await Parent.findById(actor.id).lean()));

export const saveParentProfile = (actor, { displayName, photoUrl }) =>
  transact(actor, async (unit) => {
    await lockAccount(unit);
    const before = await Parent.findById(actor.id).session(unit.session).lean();
    await replacePhoto(unit, before?.photoUrl, photoUrl);
    const shown = {
      displayName,
      photoUrl: photoUrl === undefined ? (before?.photoUrl ?? null) : photoUrl,
    };
    unit.update(
      Parent,
      { _id: actor.id },
      { $set: shown, $setOnInsert: { inbox: emptyInbox(), createdAt: unit.now } },
      { upsert: true },
    );
    for (const model of [Booking, Conversation]) {
      unit.update(model, { parentId: actor.id }, { $set: { parent: shown } }, { many: true });
    }
    return presentParent({ _id: actor.id, ...shown });
  });
