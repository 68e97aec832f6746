import { CommandError } from '../cli/CommandError.js';
import { path } from '../cli/connection.js';
import { typedIds, typedRating, typedSpan, WEEKDAYS } from '../cli/typedValues.js';
import {
  amountOf,
  amountText,
  BOOKING_COLUMNS,
  cardOf,
  joined,
  lines,
  PROVIDER_COLUMNS,
  PROVIDER_DETAILS,
  providerName,
  spanText,
  tableOf,
  timeText,
} from '../cli/views.js';
import { ownChildren } from './family.js';

const UNITS = { perBooking: 'a booking', perHour: 'an hour', perChild: 'a child' };
const rangeText = ({ start, end }) => `${start} to ${end}`;

const showProvider = cardOf({
  ...PROVIDER_DETAILS,
  Qualifications: ({ qualifications }) =>
    lines(qualifications, ({ title, issuer, year }) => joined(title, issuer, year)),
  Services: ({ services, currency }) =>
    lines(
      services,
      (each) => `${each.name}: ${amountText(each.price, currency)} ${UNITS[each.unit]}`,
    ),
  Hours: ({ availability }) =>
    lines(availability.rules, (rule) => `${WEEKDAYS[rule.weekday - 1]} ${rangeText(rule)}`),
  Except: ({ availability }) =>
    lines(availability.exceptions, ({ date, closed, ranges }) =>
      closed ? `${date} closed` : `${date} ${joined(...ranges.map(rangeText))}`,
    ),
});

const PRICES = {
  Care: amountOf('baseAmount'),
  Services: ({ addOns, currency }) =>
    lines(addOns, ({ name, amount }) => `${name}: ${amountText(amount, currency)}`),
  Total: amountOf('total'),
};

const showBooking = cardOf({
  Booking: 'id',
  Status: 'status',
  Provider: providerName,
  When: spanText,
  'Time zone': 'timeZone',
  Children: ({ children }) => joined(...children.map((child) => child.name)),
  ...PRICES,
  Payment: 'paymentStatus',
  'Answer due': ({ status, expiresAt, timeZone }) =>
    status === 'requested' ? timeText(expiresAt, timeZone) : '',
  History: ({ statusHistory, timeZone }) =>
    lines(statusHistory, ({ at, status, by, reason }) =>
      joined(timeText(at, timeZone), `${status} by ${by}`, reason),
    ),
});

async function requestBody(api, { child, service = [], ...times }, providerId) {
  const provider = await api.get(path`/parent/providers/${providerId}`);
  const children = await ownChildren(api);
  if (!children.length) throw new CommandError('Add a child first, with add-child.');
  return {
    providerId,
    ...typedSpan(times, provider.timeZone, api.now()),
    childIds: child ? typedIds(child, children, 'child') : children.map(({ id }) => id),
    serviceIds: typedIds(service, provider.services, 'service'),
  };
}

const REQUEST_OPTIONS = {
  needs: { '--from <time>': `on the provider's clock: "tomorrow 9am", "2027-02-15 09:00"` },
  takes: {
    '--to <time>': 'the end: "12:30", or with a day of its own',
    '--hours <hours>': 'the length, in place of --to',
    '--child <names...>': 'names or ids (all your children by default)',
    '--service <names...>': "names or ids of the provider's add-ons",
  },
};

export const bookingCommands = [
  {
    use: 'providers',
    about: 'List the providers who take requests',
    paged: true,
    run: (api, paging) => api.list('/parent/providers', paging),
    show: tableOf(PROVIDER_COLUMNS, 'No approved provider is taking requests.'),
  },
  {
    use: 'provider <provider-id>',
    about: "Show a provider's hours, services and qualifications",
    run: (api, options, id) => api.get(path`/parent/providers/${id}`),
    show: showProvider,
  },
  {
    use: 'quote <provider-id>',
    about: 'Price a booking without requesting it',
    ...REQUEST_OPTIONS,
    run: async (api, ...input) => api.post('/parent/quotes', await requestBody(api, ...input)),
    show: cardOf({ Minutes: 'minutes', ...PRICES }),
  },
  {
    use: 'book <provider-id>',
    about: 'Request a booking',
    ...REQUEST_OPTIONS,
    run: async (api, ...input) => api.post('/parent/bookings', await requestBody(api, ...input)),
    show: showBooking,
  },
  {
    use: 'bookings',
    about: 'List your bookings, newest first',
    paged: true,
    run: (api, paging) => api.list('/parent/bookings', paging),
    show: tableOf(BOOKING_COLUMNS, 'No bookings yet: request one with book.'),
  },
  {
    use: 'booking <booking-id>',
    about: 'Show a booking',
    run: (api, options, id) => api.get(path`/parent/bookings/${id}`),
    show: showBooking,
  },
  {
    use: 'cancel <booking-id>',
    about: 'Cancel an accepted booking',
    needs: { '--reason <text>': 'shown to the provider' },
    run: (api, body, id) => api.post(path`/parent/bookings/${id}/cancel`, body),
    show: showBooking,
  },
  {
    use: 'review <booking-id>',
    about: 'Review a completed booking',
    needs: { '--rating <stars>': '1 to 5' },
    takes: { '--text <text>': 'what other parents should know' },
    run: (api, { rating, text }, id) =>
      api.post(path`/parent/bookings/${id}/review`, { rating: typedRating(rating), text }),
    show: cardOf({ Review: 'id', Rating: 'rating', Text: 'text' }),
  },
];
