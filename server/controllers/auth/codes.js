import { randomInt } from 'node:crypto';

import { DAY, MINUTE } from '#rules/durations';
import { CODE_LENGTH } from '#rules/limits';
import { isDuplicateKey } from '../../database/connection.js';
import { canDeliverTo, deliverText } from '../../gateways/index.js';
import { SignInCode, WrongTry } from '../../models/SignInCode.js';
import { readContact } from '../../utils/contacts.js';
import { log } from '../../utils/log.js';
import { fieldRefusal, InvalidInput, Refusal, tooSoon } from '../../utils/Refusal.js';
import { maySignInAs, openSignIn } from './signIns.js';
import { keyedHash } from './tokens.js';

const CODE_LIFE = 5 * MINUTE;
const RESEND_AFTER = MINUTE;
const TRIES_PER_CODE = 5;
const WRONG_TRIES_PER_DAY = 20;

const codeIdOf = (role, target) => keyedHash(`code ${role} ${target}`);

function targetOf(actor, field, typed) {
  const target = readContact(typed);
  if (target) return target;
  const meantEmail = field === 'email' || typed.includes('@');
  throw new InvalidInput({ [field]: actor.t(meantEmail ? 'problems.email' : 'problems.phone') });
}

// An upsert whose filter misses an existing row collides with it. That makes each limit one
// atomic step, whatever other calls and processes are doing.
async function upsertOrRefuse(model, filter, update, { code, endOf }) {
  try {
    await model.updateOne(filter, update, { upsert: true });
  } catch (error) {
    if (!isDuplicateKey(error)) throw error;
    const row = await model.findById(filter._id).lean();
    throw tooSoon(code, row ? endOf(row) - Date.now() : 0);
  }
}

export async function sendCode(actor, { phone, email, role }) {
  const field = phone ? 'phone' : 'email';
  const target = targetOf(actor, field, phone || email);
  if (!canDeliverTo(target)) {
    throw fieldRefusal(field, target.includes('@') ? 'no_mail_server' : 'no_sms_gateway');
  }

  const now = Date.now();
  const _id = codeIdOf(role, target);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const codeHash = keyedHash(_id + code);
  await upsertOrRefuse(
    SignInCode,
    { _id, sentAt: { $lte: now - RESEND_AFTER } },
    { codeHash, triesLeft: TRIES_PER_CODE, sentAt: now, purgeAt: now + CODE_LIFE },
    { code: 'resend_too_soon', endOf: ({ sentAt }) => +sentAt + RESEND_AFTER },
  );

  // Someone who is no operator gets the same reply, and no code.
  if (maySignInAs(role, target)) {
    const text = actor.t('signInText.body', { code });
    await deliverText({ target, subject: actor.t('signInText.subject'), text }).catch(
      async (error) => {
        log.warn({ reason: error.message }, 'A sign-in code could not be delivered');
        await SignInCode.deleteOne({ _id, codeHash });
        throw new Refusal(503, 'delivery_failed');
      },
    );
  }
  return { resendAfterSeconds: RESEND_AFTER / 1000, validForSeconds: CODE_LIFE / 1000 };
}

/** Counts a try as wrong before it is compared. Resolves to a function that takes it back. */
async function reserveTry(target, now) {
  const _id = keyedHash(`tries ${target}`);
  const purgeAt = new Date(+now + DAY);
  await WrongTry.updateOne(
    { _id },
    { $pull: { times: { $lte: new Date(now - DAY) } }, $set: { purgeAt } },
    { upsert: true },
  );
  await upsertOrRefuse(
    WrongTry,
    { _id, [`times.${WRONG_TRIES_PER_DAY - 1}`]: { $exists: false } },
    { $push: { times: now } },
    { code: 'too_many_tries', endOf: ({ times }) => Math.min(...times) + DAY },
  );
  return () => WrongTry.updateOne({ _id }, { $pop: { times: 1 } });
}

export async function checkCode(actor, { target: typed, code, role }) {
  const target = targetOf(actor, 'target', typed);
  const now = new Date();
  const _id = codeIdOf(role, target);
  const takeTryBack = await reserveTry(target, now);

  const live = await SignInCode.findOneAndUpdate(
    { _id, triesLeft: { $gt: 0 }, purgeAt: { $gt: now } },
    { $inc: { triesLeft: -1 } },
  ).lean();
  if (live && live.codeHash !== keyedHash(_id + code)) throw fieldRefusal('code', 'wrong_code');
  await takeTryBack();

  const spent = live && (await SignInCode.deleteOne({ _id, codeHash: live.codeHash }));
  if (!spent?.deletedCount || !maySignInAs(role, target))
    throw fieldRefusal('code', 'code_expired');
  return openSignIn(actor, { role, target });
}
