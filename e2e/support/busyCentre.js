import {
  acceptedBooking,
  adjustBalance,
  approvedProvider,
  completedBooking,
  DAY,
  HOUR,
  linkBankAccount,
  MINUTE,
  ok,
  parentWithChildren,
  requestBooking,
  samplePhoto,
  upload,
} from '../../server/test/support/index.js';

const LONG_HOURS = [1, 2, 3, 4, 5, 6, 7].flatMap((weekday) => [
  { weekday, start: '00:00', end: '02:00' },
  { weekday, start: '06:00', end: '24:00' },
]);

/**
 * A made-up centre with something on every screen, and all of it hard to fit: long names in both
 * scripts and large amounts with three decimals. `ids` names one record of each kind.
 */
export async function busyCentre(server) {
  const provider = await approvedProvider(server, {
    displayName: 'Little Explorers International Nursery and Preschool',
    currency: 'KWD',
    capacity: 2,
    baseHourlyRate: 1_234_567,
    rules: LONG_HOURS,
    exceptions: [{ date: '2027-03-09', closed: true, ranges: [] }],
    services: [{ name: 'Homework help and a warm dinner', price: 120_500, unit: 'perChild' }],
  });
  const parent = await parentWithChildren(server, [{ name: 'Maximiliana Josephine' }, {}, {}], {
    displayName: 'Alexandria Montgomery-Featherstone',
  });
  const other = await parentWithChildren(server, [{ name: 'عبدالرحمن بن عبدالعزيز' }], {
    displayName: 'نورة بنت عبدالرحمن بن عبدالعزيز القحطاني',
  });
  const soon = (ms, hours) => ({
    start: server.clock.fromNow(ms),
    hours,
    serviceIds: [provider.services[0].id],
  });

  const done = await completedBooking(parent, provider, soon(3 * HOUR, 3));
  await ok(parent.post(`/parent/bookings/${done.id}/review`, { rating: 5, text: 'Very kind' }));
  await server.clock.advance(3 * DAY - 7 * HOUR);
  await completedBooking(other, provider, soon(2 * HOUR, 2));
  await server.clock.advance(3 * HOUR + 10 * MINUTE);
  await adjustBalance(provider, 9_876_543_210);
  const bank = await linkBankAccount(provider, {
    holderName: provider.profile.displayName,
    bankName: 'Example Commercial Bank of the Gulf',
  });
  const settlement = await ok(
    provider.post('/settlements', { amount: 1_250_750, bankAccountId: bank.id }),
  );
  const active = await acceptedBooking(other, provider, soon(70 * MINUTE, 4));
  await server.clock.set(active.start);
  await ok(provider.post(`/bookings/${active.id}/start`));
  const accepted = await acceptedBooking(parent, provider, soon(2 * HOUR, 5));
  const refused = await requestBooking(other, provider, soon(3 * HOUR, 2));
  await requestBooking(other, provider, soon(DAY, 2));
  const request = await requestBooking(parent, provider, soon(DAY, 3));

  const chat = `/conversations/${done.conversationId}/messages`;
  await ok(parent.post(chat, { clientId: 'a', text: 'See you at ten. She slept badly, sorry!' }));
  await ok(provider.post(chat, { clientId: 'b', text: 'لا بأس، سنجهّز لها مكانًا هادئًا للقيلولة.' }));
  const mediaUrl = await upload(provider, await samplePhoto({ width: 300, height: 400 }));
  const story = await ok(
    provider.post('/stories', { mediaUrl, caption: 'Painting in the garden' }),
  );
  const [transaction] = (await ok(provider.get('/transactions?type=earning'))).items;

  const records = { done, active, accepted, refused, request, settlement, story, transaction };
  const ids = Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id]));
  return {
    provider,
    ids: { ...ids, chat: done.conversationId, qualification: provider.qualification.id },
  };
}
