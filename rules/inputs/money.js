import * as z from 'zod';

import { ibanProblem, tidyIban } from '../iban.js';
import { SETTLEMENT_STATUSES, settlementRefusal } from '../ledger.js';
import { MAX_AMOUNT, MAX_LENGTH } from '../limits.js';
import {
  optionalText,
  personName,
  problem,
  recordId,
  report,
  requiredText,
  typedAmount,
} from './fields.js';

const iban = z
  .string()
  .max(MAX_LENGTH.title, { abort: true })
  .overwrite(tidyIban)
  .superRefine((text, context) => {
    const fault = ibanProblem(text);
    if (fault) report(context, [], fault.key, fault.values);
  });

export const bankAccountInput = z.object({
  holderName: personName,
  iban,
  bankName: requiredText(MAX_LENGTH.name),
});

const payout = z.int().min(0).max(MAX_AMOUNT);

export const settlementInput = z.object({ amount: payout, bankAccountId: recordId });

/** The settlement form: a typed amount, held to the limits of a wallet. `show` words an amount. */
export const settlementFormInput = (wallet, show) =>
  settlementInput.extend({
    amount: typedAmount(wallet.currency, payout).superRefine((amount, context) => {
      const refusal = settlementRefusal(amount, wallet);
      if (refusal) report(context, [], refusal.code, { limit: show(refusal.limit) });
    }),
  });

const NEEDED_FOR = { paid: 'reference', rejected: 'note' };

export const settlementChangeInput = z
  .object({
    status: z.enum(SETTLEMENT_STATUSES),
    reference: optionalText(MAX_LENGTH.title).optional(),
    note: optionalText(MAX_LENGTH.reason).optional(),
  })
  .superRefine((change, context) => {
    const field = NEEDED_FOR[change.status];
    if (field && !change[field]) report(context, [field], `settlement_${field}`);
  });

export const adjustmentInput = z
  .object({
    providerId: recordId,
    type: z.enum(['adjustment', 'fee']),
    amount: z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT).refine(Boolean, problem('amount_zero')),
    reason: requiredText(MAX_LENGTH.reason),
  })
  .refine(({ type, amount }) => type !== 'fee' || amount < 0, {
    path: ['amount'],
    ...problem('fee_sign'),
  });
