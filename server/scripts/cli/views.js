import Table from 'cli-table3';

import { toMoneyText } from '#rules/money';
import { localTimeOf } from '#rules/zones';
import { terminalText } from '../../utils/terminalText.js';

const WRAP_AT = 60;
const OWN_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export const amountText = (amount, currency) =>
  toMoneyText(amount, currency).replace('\u00a0', ' ');

export const timeText = (instant, zone = OWN_ZONE) => localTimeOf(new Date(instant), zone);

export const lines = (items, describe) => items?.map(describe).join('\n');
export const joined = (...parts) => parts.filter(Boolean).join(', ');

/** A column of money, in the record's own currency. */
export const amountOf = (field) => (record) => amountText(record[field], record.currency);
/** A column of time: the provider's where the record has a zone, else this machine's. */
export const timeOf = (field) => (record) => timeText(record[field], record.timeZone);

const LONG_LINE = new RegExp(`(?=.{${WRAP_AT + 1}})(.{1,${WRAP_AT}}) `, 'gu');

function cell(record, column) {
  const value = typeof column === 'function' ? column(record) : record[column];
  const text = typeof value === 'boolean' ? (value ? 'yes' : 'no') : (value ?? '');
  return terminalText(text).replace(LONG_LINE, '$1\n');
}

function draw(rows, head = []) {
  const table = new Table({ head, style: { head: [], border: [], compact: true } });
  table.push(...rows);
  return table.toString();
}

/** A view of a page. `columns` maps each heading to a field name or a function of the record. */
export const tableOf =
  (columns, empty = 'Nothing here.') =>
  ({ items, nextCursor }) => {
    if (!items.length) return empty;
    const rows = items.map((item) => Object.values(columns).map((column) => cell(item, column)));
    const more = nextCursor ? `\nThere is more: add --all, or --cursor ${nextCursor}` : '';
    return draw(rows, Object.keys(columns)) + more;
  };

/** A view of one record, without its empty fields. */
export const cardOf = (columns) => (record) =>
  draw(
    Object.entries(columns)
      .map(([label, column]) => [label, cell(record, column)])
      .filter(([, text]) => text),
  );

export const providerName = ({ provider, providerId }) => provider?.displayName ?? providerId;

export const spanText = ({ start, end, timeZone }) => {
  const [from, to] = [start, end].map((instant) => timeText(instant, timeZone));
  return `${from} to ${to.slice(0, 10) === from.slice(0, 10) ? to.slice(11) : to}`;
};

export const BOOKING_COLUMNS = {
  Booking: 'id',
  Status: 'status',
  Provider: providerName,
  When: spanText,
  Total: amountOf('total'),
};

export const PROVIDER_COLUMNS = {
  Provider: 'id',
  Name: 'displayName',
  Type: 'type',
  City: 'city',
  'Per hour': amountOf('baseHourlyRate'),
  Rating: ({ ratingAvg, ratingCount }) => (ratingCount ? `${ratingAvg} (${ratingCount})` : ''),
};

export const PROVIDER_DETAILS = {
  ...PROVIDER_COLUMNS,
  Bio: 'bio',
  Languages: ({ languages }) => joined(...languages),
  'Years of experience': 'yearsExperience',
  Capacity: 'capacity',
  'Time zone': 'timeZone',
  Photo: 'photoUrl',
};
