import { SETTLEMENT_STATUSES } from '#rules/ledger';
import { CommandError } from '../cli/CommandError.js';
import { path } from '../cli/connection.js';
import { typedSignedAmount, typedWord } from '../cli/typedValues.js';
import { amountOf, cardOf, providerName, spanText, tableOf, timeOf } from '../cli/views.js';

const QUEUE_COLUMNS = {
  Settlement: 'id',
  Provider: providerName,
  Amount: amountOf('amount'),
  Status: 'status',
  Requested: timeOf('createdAt'),
  Bookings: ({ bookingCount, earlyCount }) =>
    earlyCount ? `${bookingCount} (${earlyCount} completed early)` : bookingCount,
};
const OUTCOME = { Reference: 'reference', Note: 'note' };

const showPayout = cardOf({
  ...QUEUE_COLUMNS,
  'Provider id': 'providerId',
  'Provider status': ({ provider }) => provider.status,
  Holder: ({ bankAccount }) => bankAccount?.holderName,
  Bank: ({ bankAccount }) => bankAccount?.bankName,
  IBAN: ({ bankAccount }) => bankAccount?.iban,
  ...OUTCOME,
});

const showBookings = tableOf(
  {
    Booking: 'id',
    Parent: 'parentName',
    When: spanText,
    Total: amountOf('total'),
    Net: amountOf('providerNet'),
    'Completed early': 'completedEarly',
  },
  'No booking is behind it.',
);

const movingTo = (status) => ({
  run: (api, fields, id) => api.patch(path`/operator/settlements/${id}`, { status, ...fields }),
  show: cardOf({ Settlement: 'id', Amount: amountOf('amount'), Status: 'status', ...OUTCOME }),
});

const correcting = (type, amountHelp, signed) => ({
  needs: { '--amount <amount>': amountHelp, '--reason <text>': 'shown to the provider' },
  async run(api, { amount: typed, reason }, providerId) {
    const { currency } = await api.get(path`/operator/providers/${providerId}`);
    const amount = signed(typedSignedAmount(typed, currency));
    return api.post('/operator/adjustments', { providerId, type, amount, reason });
  },
  show: cardOf({ Transaction: 'id', Type: 'type', Amount: amountOf('amount'), Reason: 'reason' }),
});

function asCharge(amount) {
  if (amount < 0) throw new CommandError('Give the fee without a sign: it is always deducted.');
  return -amount;
}

const showMismatches = tableOf({
  Provider: 'providerId',
  Figure: 'figure',
  'Stored (minor units)': ({ stored }) => JSON.stringify(stored),
  'From the rows': ({ expected }) => JSON.stringify(expected),
  Currency: 'currency',
});

export const moneyCommands = [
  {
    use: 'settlements',
    about: 'List settlements; the payout queue is --status requested',
    takes: { '--status <status>': SETTLEMENT_STATUSES.join(', ') },
    paged: true,
    run: (api, { status, ...paging }) =>
      api.list('/operator/settlements', paging, { status: status && typedWord(status) }),
    show: tableOf(QUEUE_COLUMNS),
  },
  {
    use: 'settlement <settlement-id>',
    about: 'Show a settlement with its full IBAN and every booking behind it',
    async run(api, options, id) {
      const payout = await api.get(path`/operator/settlements/${id}`);
      const { items } = await api.getAll(path`/operator/settlements/${id}/bookings`);
      return { ...payout, bookings: items };
    },
    show(payout) {
      const items = payout.bookings.map((booking) => ({ ...booking, currency: payout.currency }));
      return `${showPayout(payout)}\n${showBookings({ items })}`;
    },
  },
  {
    use: 'process <settlement-id>',
    about: 'Start paying, once you have confirmed that the parents were charged',
    ...movingTo('processing'),
  },
  {
    use: 'pay <settlement-id>',
    about: 'Record the transfer of a settlement that is processing',
    needs: { '--reference <text>': "the bank's transfer reference" },
    ...movingTo('paid'),
  },
  {
    use: 'reject-settlement <settlement-id>',
    about: 'Refuse a settlement, which returns its amount to the wallet',
    needs: { '--note <text>': 'shown to the provider' },
    ...movingTo('rejected'),
  },
  {
    use: 'adjust <provider-id>',
    about: 'Correct an available balance',
    ...correcting('adjustment', "in the provider's currency: 25.50 adds, -25.50 deducts", Number),
  },
  {
    use: 'charge-fee <provider-id>',
    about: 'Deduct a fee from an available balance',
    ...correcting('fee', "in the provider's currency, such as 25.50", asCharge),
  },
  {
    use: 'reconcile',
    about: 'Check every wallet against its rows; exits with 1 on a mismatch',
    async run(api) {
      const result = await api.get('/operator/reconciliation');
      if (!result.ok) process.exitCode = 1;
      return result;
    },
    show: ({ ok, mismatches }) =>
      ok ? 'Every wallet equals its rows.' : showMismatches({ items: mismatches }),
  },
];
