import { valuesOf } from '../../database/valuesOf.js';
import { AuditEntry } from '../../models/AuditEntry.js';
import { Booking } from '../../models/Booking.js';
import { Conversation } from '../../models/Conversation.js';
import { Notification } from '../../models/Notification.js';
import { OutgoingText } from '../../models/OutgoingText.js';
import { Provider } from '../../models/Provider.js';
import { Qualification } from '../../models/Qualification.js';
import { Review } from '../../models/Review.js';
import { Settlement } from '../../models/Settlement.js';
import { Transaction } from '../../models/Transaction.js';
import { removeChatsOf } from '../chat/conversations.js';
import { removeBankDetails } from '../money/bankAccounts.js';
import { removeStoriesOf } from '../stories/purge.js';

const MANY = { many: true };

// Only what the books need stays: the id, the wallet, its currency and the zone of its totals.
const NAMELESS = {
  $set: {
    status: 'deleted',
    displayName: '',
    photoUrl: null,
    availability: { rules: [], exceptions: [] },
    services: [],
  },
  $unset: Object.fromEntries(
    [
      'city',
      'bio',
      'languages',
      'yearsExperience',
      'statusNote',
      'stars',
      'alerts',
      'testTextAt',
    ].map((field) => [field, true]),
  ),
};

/** Removes a locked provider's personal data, and every free text that could name them. */
export async function eraseProvider(unit, providerId) {
  const own = { providerId };
  const ownValues = (model, field) => valuesOf(model, field, own, unit.session);
  const parentIds = await ownValues(Conversation, 'parentId');
  const audited = [
    providerId,
    ...(await ownValues(Qualification, '_id')),
    ...(await ownValues(Settlement, '_id')),
  ];

  await removeChatsOf(unit, providerId);
  await removeStoriesOf(unit, providerId);
  removeBankDetails(unit, providerId);
  unit.remove(Qualification, own);
  unit.remove(Review, own);
  unit.remove(Notification, { recipientId: providerId });
  unit.remove(OutgoingText, { accountId: providerId });

  const toParents = { recipientId: { $in: parentIds }, fromId: providerId };
  unit.update(Notification, toParents, { $set: { 'params.name': '' } }, MANY);
  unit.update(Booking, own, { $unset: { 'statusHistory.$[].reason': true } }, MANY);
  unit.update(Transaction, own, { $unset: { reason: true } }, MANY);
  unit.update(Settlement, own, { $set: { note: '' } }, MANY);
  const typed = { $unset: { 'input.note': true, 'input.reason': true } };
  unit.update(AuditEntry, { recordId: { $in: audited } }, typed, MANY);
  unit.update(Provider, { _id: providerId }, NAMELESS);
}
