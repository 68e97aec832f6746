import { randomUUID } from 'node:crypto';

import { allItems, DAY, HOUR, MINUTE, ok, upload } from '../../test/support/index.js';
import { hourOfDay, planToday, planWeeks, sendRequest } from './bookings.js';
import { makeCast } from './cast.js';
import { blockTower } from './pictures.js';
import { createTimeline } from './timeline.js';

// The IBAN registry's own example for Saudi Arabia.
const EXAMPLE_IBAN = 'SA0380000000608010167519';
const PAYOUT_EVERY_DAYS = 28;

const CHATS = [
  [
    ['parent', 'Lina slept badly, so she may want an early nap.'],
    ['provider', 'Thank you for telling me. We will keep it quiet today.'],
    ['parent', 'Perfect. Her spare clothes are in the blue bag.'],
  ],
  [
    ['parent', 'هل يمكن أن أتأخر ربع ساعة في الاستلام؟'],
    ['provider', 'بالتأكيد، لا مشكلة.'],
  ],
];

function planPayouts(timeline, provider, staff, now, days) {
  let bankAccountId;
  timeline.at(hourOfDay(now, -days, 21), async () => {
    const holderName = provider.profile.displayName;
    const account = { holderName, iban: EXAMPLE_IBAN, bankName: 'Example Bank' };
    bankAccountId = (await ok(provider.post('/bank-accounts', account))).id;
  });
  for (let daysAgo = 7; daysAgo <= days - 12; daysAgo += PAYOUT_EVERY_DAYS) {
    let settlement;
    const move = (body) => () => ok(staff.patch(`/operator/settlements/${settlement.id}`, body));
    const askedAt = hourOfDay(now, -daysAgo, 18);
    timeline.at(askedAt, async () => {
      const { available } = await ok(provider.get('/wallet'));
      const amount = Math.floor((available * 0.8) / 1000) * 1000;
      settlement = await ok(provider.post('/settlements', { amount, bankAccountId }));
    });
    timeline.at(askedAt + 15 * HOUR, move({ status: 'processing' }));
    timeline.at(askedAt + DAY, move({ status: 'paid', reference: `DEMO-${1000 - daysAgo}` }));
  }
}

function planChats(timeline, provider, parents, now) {
  CHATS.forEach((chat, index) => {
    const parent = parents[index];
    chat.forEach(([role, text], turn) => {
      timeline.at(now - (index + 1) * HOUR + turn * 4 * MINUTE, async () => {
        const conversations = await allItems(parent, '/conversations');
        const { id } = conversations.find(({ providerId }) => providerId === provider.id);
        const message = { clientId: randomUUID(), text };
        await ok({ parent, provider }[role].post(`/conversations/${id}/messages`, message));
      });
    });
  });
}

function planStory(timeline, provider, viewer, now) {
  timeline.at(now - 20 * MINUTE, async () => {
    const mediaUrl = await upload(provider, await blockTower());
    const { id } = await ok(provider.post('/stories', { mediaUrl, caption: 'Our tallest tower!' }));
    await ok(viewer.post(`/parent/stories/${id}/view`));
  });
}

/** Lives through the `days` before `now` by the real API, and leaves the clock at `now`. */
export async function seedDemo(server, { now, days }) {
  await server.clock.set(hourOfDay(now, -days, 9));
  const cast = await makeCast(server, now);
  const { nanny, centre, parents, staff } = cast;
  const timeline = createTimeline(server.clock);

  planWeeks(timeline, cast, now, days);
  planToday(timeline, cast, now);
  for (const provider of [nanny, centre]) {
    planPayouts(timeline, provider, staff, now, days);
    planChats(timeline, provider, parents, now);
    planStory(timeline, provider, parents[0], now);
    timeline.at(now - 2 * HOUR - MINUTE, () =>
      ok(provider.post('/notifications/read', { all: true })),
    );
    [95, 40, 5].forEach((minutesAgo, turn) =>
      timeline.at(now - minutesAgo * MINUTE, () => sendRequest(provider, parents, turn)),
    );
  }
  await timeline.playUntil(now);
  return cast;
}
