import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { checkAcceptance, createAssessor, findMisfits } from '../acceptance.js';
import { closedSpans, exceptionsOpening } from '../availability.js';
import { HOUR, MINUTE } from '../durations.js';
import { clockOfMinutes, shiftDate } from '../localDates.js';

const SEEDED = { seed: 20270201, numRuns: 150 };

// Gaps and repeats at 02:00 and at midnight, of an hour and of half an hour, and a skipped day.
const CLOCK_CHANGES = [
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Africa/Cairo', '2027-04-30'],
  ['Africa/Cairo', '2027-10-29'],
  ['America/Havana', '2027-11-07'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Pacific/Apia', '2011-12-30'],
  ['Asia/Kathmandu', '2027-02-01'],
];

/** What Intl says a zone's clock shows, minute by minute, for three days each side of a date. */
function chartClock(timeZone, date) {
  const style = { dateStyle: 'short', timeStyle: 'short', timeZone };
  const format = new Intl.DateTimeFormat('sv-SE', style);
  const from = Date.parse(shiftDate(date, -3));
  const shown = Array.from({ length: 7 * 1440 }, (_, minute) =>
    format.format(from + minute * MINUTE),
  );
  return { timeZone, date, from, shown };
}

/** The oracle: the set of open minutes, found by walking the chart. */
function openMinutes({ rules, exceptions }, { date, shown }) {
  const open = new Set();
  for (let offset = -2; offset <= 2; offset += 1) {
    const day = shiftDate(date, offset);
    const weekday = ((new Date(day).getUTCDay() + 6) % 7) + 1;
    const ranges =
      exceptions.find((exception) => exception.date === day)?.ranges ??
      rules.filter((rule) => rule.weekday === weekday);
    const label = (time) => (time === '24:00' ? `${shiftDate(day, 1)} 00:00` : `${day} ${time}`);
    const firstFrom = (wanted) => shown.findIndex((text) => text >= wanted);
    for (const { start, end } of ranges) {
      const last = Math.max(shown.lastIndexOf(label(end)), firstFrom(label(end)));
      for (let minute = firstFrom(label(start)); minute < last; minute += 1) open.add(minute);
    }
  }
  return open;
}

// Small hours and midnight are where the clocks change, so edges fall there often.
const edge = fc.oneof(
  fc.constantFrom(0, 30, 60, 90, 105, 120, 135, 150, 180, 1380, 1410, 1440),
  fc.integer({ min: 0, max: 1440 }),
);
const dayRanges = fc.oneof(
  fc.constant([{ start: '00:00', end: '24:00' }]),
  fc.uniqueArray(edge, { maxLength: 6 }).map((edges) => {
    const times = edges.sort((a, b) => a - b).map(clockOfMinutes);
    return times.flatMap((end, index) => (index % 2 ? { start: times[index - 1], end } : []));
  }),
);

const scenarioOn = ({ timeZone, date, from, shown }) => {
  const midnight = from + shown.findIndex((text) => text >= date) * MINUTE;
  const booking = fc
    .tuple(fc.integer({ min: -300, max: 300 }), fc.integer({ min: 15, max: 360 }), fc.uuid())
    .map(([offset, minutes, id]) => ({
      id,
      start: midnight + offset * MINUTE,
      end: midnight + (offset + minutes) * MINUTE,
      childCount: 1,
      expiresAt: midnight,
    }));
  const withStatus = (status) => booking.map((fields) => ({ ...fields, status }));
  return fc.record({
    provider: fc.record({
      status: fc.constant('approved'),
      timeZone: fc.constant(timeZone),
      capacity: fc.integer({ min: 1, max: 3 }),
      availability: fc.record({
        rules: fc
          .array(dayRanges, { minLength: 7, maxLength: 7 })
          .map((days) =>
            days.flatMap((ranges, day) => ranges.map((r) => ({ weekday: day + 1, ...r }))),
          ),
        exceptions: fc.array(
          dayRanges.map((ranges) => ({ date, ranges })),
          { maxLength: 1 },
        ),
      }),
    }),
    held: fc.array(withStatus('accepted'), { maxLength: 4 }),
    waiting: fc.array(withStatus('requested'), { maxLength: 4 }),
    request: withStatus('requested'),
    now: fc.constant(midnight - 24 * HOUR),
  });
};

for (const [timeZone, date] of CLOCK_CHANGES) {
  test(`the check agrees with a minute-by-minute oracle in ${timeZone} on ${date}`, () => {
    const chart = chartClock(timeZone, date);
    const minutesOf = ({ start, end }) =>
      Array.from({ length: (end - start) / MINUTE }, (_, n) => (start - chart.from) / MINUTE + n);
    const outcomes = new Set();

    fc.assert(
      fc.property(scenarioOn(chart), ({ provider, held, request, now }) => {
        const open = openMinutes(provider.availability, chart);
        const taken = held.map((booking) => new Set(minutesOf(booking)));
        const closed = minutesOf(request).filter((minute) => !open.has(minute));
        const full = minutesOf(request).filter(
          (minute) => taken.filter((minutes) => minutes.has(minute)).length >= provider.capacity,
        );

        const verdict = checkAcceptance(request, { provider, held, now });
        outcomes.add(verdict.code);
        assert.deepEqual(verdict.closed?.flatMap(minutesOf) ?? [], closed);
        if (closed.length === 0) assert.deepEqual(verdict.full?.flatMap(minutesOf) ?? [], full);
        assert.equal(verdict.ok, closed.length + full.length === 0);
      }),
      SEEDED,
    );
    assert.equal(outcomes.size, 3, 'open, closed and full were all tried');
  });

  test(`opening a request’s hours makes it fit in ${timeZone} on ${date}`, () => {
    fc.assert(
      fc.property(scenarioOn(chartClock(timeZone, date)), ({ provider, request }) => {
        const { rules, exceptions } = provider.availability;
        const opened = exceptionsOpening(provider.availability, timeZone, request);
        const widened = { rules, exceptions: [...opened, ...exceptions] };
        assert.deepEqual(closedSpans(widened, timeZone, request), []);
      }),
      SEEDED,
    );
  });
}

test('the requests that a verdict says it would block are those that then cannot be accepted', () => {
  let blockedInAll = 0;
  fc.assert(
    fc.property(scenarioOn(chartClock('Asia/Riyadh', '2027-02-01')), (scenario) => {
      const { provider, held, waiting, request, now } = scenario;
      const verdict = createAssessor({ provider, nearby: [...held, ...waiting], now })(request);
      fc.pre(verdict.ok);
      const fits = (other, taken) => checkAcceptance(other, { provider, held: taken, now }).ok;
      const blocked = waiting.filter(
        (other) => fits(other, held) && !fits(other, [...held, request]),
      );
      blockedInAll += blocked.length;
      assert.deepEqual(verdict.wouldBlock, blocked);
    }),
    SEEDED,
  );
  assert.ok(blockedInAll > 10);
});

test('misfits are the bookings outside the hours or in an overfull slot', () => {
  const at = (from, to) => ({
    start: Date.parse(`2027-02-01T${from}Z`),
    end: Date.parse(`2027-02-01T${to}Z`),
    childCount: 1,
  });
  const held = [
    at('08:00', '09:30'),
    at('10:00', '12:00'),
    at('11:00', '13:00'),
    at('13:00', '14:00'),
  ];
  const availability = { rules: [{ weekday: 1, start: '09:00', end: '17:00' }], exceptions: [] };
  assert.deepEqual(findMisfits(held, { availability, timeZone: 'UTC', capacity: 1 }), [
    { booking: held[0], code: 'outside_availability' },
    { booking: held[1], code: 'over_capacity' },
    { booking: held[2], code: 'over_capacity' },
  ]);
});
