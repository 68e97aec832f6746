import { DAY, MINUTE, SECOND } from '#rules/durations';
import { canDeliverTo, deliverText } from '../../gateways/index.js';
import { translatorFor } from '../../i18n/index.js';
import { Account } from '../../models/Account.js';
import { OutgoingText } from '../../models/OutgoingText.js';
import { log } from '../../utils/log.js';
import { composeFallbackText, UNSEEN } from '../notifications/fallback.js';

const MOST_AT_ONCE = 200;
// Well past the gateway's timeout, so only a process that died lets its claim run out.
const CLAIM_FOR = 2 * MINUTE;
const GIVE_UP_AFTER = 3 * DAY;

// These texts are written afresh at each attempt, and dropped once there is nothing left to say.
const COMPOSERS = { [UNSEEN]: composeFallbackText };

const sending = new Map();

const fromNow = (ms) => new Date(Date.now() + ms);
const pauseAfter = (attempts) => Math.min(2 ** attempts * SECOND, 5 * MINUTE);

const claimNext = () =>
  OutgoingText.findOneAndUpdate(
    { dueAt: { $lte: new Date() }, _id: { $nin: [...sending.keys()] } },
    { dueAt: fromNow(CLAIM_FOR), $inc: { attempts: 1 } },
    { sort: { dueAt: 1 }, returnDocument: 'after' },
  ).lean();

async function send(row) {
  const account = await Account.findById(row.accountId).lean();
  if (!account || !canDeliverTo(account.target)) return;
  const content = COMPOSERS[row.textKey] ? await COMPOSERS[row.textKey](row) : row;
  if (!content) return;

  const word = (part) =>
    translatorFor(account.language)(`texts.${content.textKey}.${part}`, { ...content.params });
  await deliverText({ target: account.target, subject: word('subject'), text: word('body') });
}

async function attempt(row) {
  const { _id, attempts, createdAt } = row;
  try {
    await send(row);
  } catch (error) {
    log.warn({ err: error, attempts }, 'A text could not be sent');
    if (Date.now() - createdAt < GIVE_UP_AFTER) {
      return OutgoingText.updateOne({ _id }, { dueAt: fromNow(pauseAfter(attempts)) });
    }
  }
  return OutgoingText.deleteOne({ _id });
}

/** Starts each due text without waiting for it, so that one that hangs holds up no other. */
export async function sendTexts() {
  while (sending.size < MOST_AT_ONCE) {
    const row = await claimNext();
    if (!row) return;
    const done = attempt(row)
      .catch((error) => log.warn({ err: error }, 'The outcome of a text could not be stored'))
      .finally(() => sending.delete(row._id));
    sending.set(row._id, done);
  }
}

/** A server that stopped between sending a text and recording that would send it again. */
export const finishTexts = () => Promise.all(sending.values());
