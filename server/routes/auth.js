import * as z from 'zod';

import { codeCheckInput, codeRequestInput, refreshInput } from '#rules/inputs/auth';
import { checkCode, sendCode } from '../controllers/auth/codes.js';
import { closeSignIn, renewSignIn } from '../controllers/auth/signIns.js';
import { limitCodes, limitRenewals, limitTries } from '../middleware/rateLimits.js';
import { count, flag, id, named, text } from './replies/common.js';

const tokensReply = named('Tokens', { accessToken: text, refreshToken: text, accountId: id });

export const authRoutes = [
  {
    on: 'POST /auth/otp/request',
    summary: 'Send a one-time code to a phone or an e-mail address',
    before: limitCodes,
    body: codeRequestInput,
    reply: z.object({ resendAfterSeconds: count, validForSeconds: count }),
    refuses: {
      422: ['no_sms_gateway', 'no_mail_server'],
      429: ['resend_too_soon', 'too_fast'],
      503: ['delivery_failed'],
    },
    run: sendCode,
  },
  {
    on: 'POST /auth/otp/verify',
    summary: 'Sign in with the code. `isNew` holds until the account has a profile',
    before: limitTries,
    body: codeCheckInput,
    reply: tokensReply.extend({ isNew: flag }),
    refuses: { 422: ['wrong_code', 'code_expired'], 429: ['too_many_tries', 'too_fast'] },
    run: checkCode,
  },
  {
    on: 'POST /auth/refresh',
    summary: 'Trade a refresh token for a new pair',
    before: limitRenewals,
    body: refreshInput,
    reply: tokensReply,
    refuses: { 401: ['unauthenticated'], 429: ['too_fast'] },
    run: renewSignIn,
  },
  {
    on: 'POST /auth/logout',
    summary: 'End this device’s sign-in',
    before: limitRenewals,
    body: refreshInput,
    refuses: { 429: ['too_fast'] },
    run: closeSignIn,
  },
];
