import { shiftDate } from '#rules/localDates';
import { localDateOf, startOfLocalDate } from '#rules/zones';
import { DAY, HOUR, MINUTE, ok, requestBooking } from '../../test/support/index.js';
import { ZONE } from './cast.js';

const REVIEWS = [
  [5, 'Always on time, and the children ask when they can go again.'],
  [5, 'تعامل رائع واهتمام بكل التفاصيل. شكرًا جزيلًا.'],
  [4, 'Kind and careful. I would have liked one more update during the day.'],
  [5, ''],
  [3, 'الرعاية جيدة، لكن التسليم تأخر قليلًا.'],
];

const nth = (list, index) => list[Math.abs(index) % list.length];

/** The instant of a local hour, some days from `now`. */
export const hourOfDay = (now, days, hour) =>
  startOfLocalDate(shiftDate(localDateOf(now, ZONE), days), ZONE) + hour * HOUR;

/** Schedules one booking's life. `fate` is the status that it ends in, given enough time. */
function planBooking(timeline, { provider, parent, askedAt, start, hours, fate, review, extra }) {
  const end = start + hours * HOUR;
  const serviceIds = extra ? [provider.services[0].id] : [];
  let id;
  const act = (instant, action, body) =>
    timeline.at(instant, () => ok(provider.post(`/bookings/${id}/${action}`, body)));
  const parentActs = (instant, action, body) =>
    timeline.at(instant, () => ok(parent.post(`/parent/bookings/${id}/${action}`, body)));

  timeline.at(askedAt, async () => {
    ({ id } = await requestBooking(parent, provider, { start, end, serviceIds }));
  });
  if (fate === 'expired') return;
  if (fate === 'rejected') return act(askedAt + 5 * MINUTE, 'reject', { reason: 'Away that day' });
  act(askedAt + 5 * MINUTE, 'accept');
  if (fate === 'cancelled') {
    return parentActs(askedAt + 10 * MINUTE, 'cancel', { reason: 'Our plans changed' });
  }
  act(start, 'start');
  act(end, 'complete');
  if (review) parentActs(end + 5 * MINUTE, 'review', { rating: review[0], text: review[1] });
}

const SETBACKS = { 3: 'rejected', 7: 'cancelled', 11: 'expired' };

/** Regular care from `days` ago until next week. Today is left to `planToday`. */
export function planWeeks(timeline, { nanny, centre, parents }, now, days) {
  for (const provider of [nanny, centre]) {
    let count = 0;
    for (let day = 1 - days; day <= 7; day += 1) {
      const isRecent = day > -14;
      if (Math.abs(day) <= 1 || (!isRecent && day % 3 !== 0)) continue;
      const bookingsThatDay = provider === centre ? 1 + (Math.abs(day) % 3) + (day % 2 === 0) : 1;
      for (let place = 0; place < bookingsThatDay; place += 1) {
        count += 1;
        planBooking(timeline, {
          provider,
          parent: nth(parents, count),
          // Parents book a week at a time.
          askedAt: hourOfDay(now, Math.max(-days, Math.min(-2, Math.floor((day - 1) / 7) * 7)), 20),
          start: hourOfDay(now, day, provider === centre ? 8 : nth([9, 16], day)),
          hours: provider === centre ? nth([4, 6], count) : nth([3, 4, 2.5], count),
          fate: SETBACKS[count % 15] ?? 'completed',
          review: count % 4 === 1 && nth(REVIEWS, count),
          extra: count % 3 === 0,
        });
      }
    }
  }
}

/** Care that is over, under way and still to come, whatever the hour that the demo starts at. */
export function planToday(timeline, { nanny, centre, parents }, now) {
  const thisHour = Math.floor(now / HOUR) * HOUR;
  const askedAt = hourOfDay(now, -2, 20);
  const agendas = [
    [
      nanny,
      [
        [-1, 3],
        [-5, 3],
        [3, 2],
      ],
    ],
    [
      centre,
      [
        [-1, 3],
        [-2, 5],
        [-2, 6],
        [-1, 4],
        [-4, 3],
        [1, 3],
        [2, 2],
      ],
    ],
  ];
  const dates = new Set([-5, 5].map((hours) => localDateOf(thisHour + hours * HOUR, ZONE)));
  const allDay = { closed: false, ranges: [{ start: '00:00', end: '24:00' }] };
  const dayOff = { date: localDateOf(now + 10 * DAY, ZONE), closed: true, ranges: [] };
  const exceptions = [...[...dates].map((date) => ({ date, ...allDay })), dayOff];

  for (const [provider, agenda] of agendas) {
    timeline.at(askedAt, async () => {
      const { rules, capacity } = await ok(provider.get('/availability'));
      await ok(provider.put('/availability', { rules, capacity, exceptions }));
    });
    agenda.forEach(([hoursFromNow, hours], index) => {
      const start = thisHour + hoursFromNow * HOUR;
      planBooking(timeline, { provider, parent: parents[index], askedAt, start, hours });
    });
  }
}

/** A new request for one of the next days. Some clash with accepted care, or fall after hours. */
export function sendRequest(provider, parents, turn) {
  const start = hourOfDay(provider.server.clock.now(), 2 + (turn % 6), nth([13, 10, 14, 19], turn));
  return requestBooking(nth(parents, turn), provider, {
    start,
    hours: nth([2, 3, 1.5], turn),
    serviceIds: turn % 2 ? [] : [provider.services[0].id],
  });
}
