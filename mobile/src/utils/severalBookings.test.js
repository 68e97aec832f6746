import { FITS, requestWith } from '../../test/bookings';
import { crowdedOutBy, fitTogether, shortcutFor } from './severalBookings';

const at = (hour) => new Date(Date.UTC(2027, 1, 2, hour)).toISOString();
const idsOf = (bookings) => bookings.map(({ id }) => id).join('');

/** A request for two children, asked in alphabetical order. */
const asked = (id, from, to, acceptance) =>
  requestWith({
    id,
    start: at(from),
    end: at(to),
    createdAt: new Date(id.charCodeAt(0)).toISOString(),
    acceptance: { ...FITS, ...acceptance },
  });

test('places go to the first to ask, and a morning and an afternoon do not add up', () => {
  const requests = [asked('d', 9, 12), asked('c', 12, 15), asked('b', 9, 15), asked('a', 9, 12)];
  const { requests: taken, mostChildren } = fitTogether(requests, { bookings: 2 });
  expect([idsOf(taken), mostChildren]).toEqual(['abc', 4]);
  expect(idsOf(fitTogether(requests, { children: 3 }).requests)).toBe('ac');
});

test('what is already booked counts, and a refused request is never picked', () => {
  const nearlyFull = { peakBookings: 3, peakChildren: 6 };
  const requests = [
    asked('a', 9, 12, { ok: false }),
    ...['b', 'c'].map((id) => asked(id, 9, 12, nearlyFull)),
  ];
  expect(idsOf(shortcutFor('accept', requests, { capacity: 3 }).picked)).toBe('b');
  expect(shortcutFor('accept', [requests[0]], { capacity: 3 }).name).toBe('every');
});

test('only requests that are full at an accepted time were crowded out by it', () => {
  const full = { ok: false, code: 'fully_booked' };
  const closed = { ok: false, code: 'outside_availability' };
  const waiting = [
    asked('b', 11, 13, full),
    asked('c', 12, 13, full),
    asked('d', 6, 12, closed),
    asked('e', 9, 10),
  ];
  expect(idsOf(crowdedOutBy([asked('a', 9, 12)], waiting))).toBe('b');
});
