import { HOUR } from './clock.js';
import { upload } from './files.js';
import {
  acceptedBooking,
  approvedProvider,
  operator,
  parentWithChildren,
  requestBooking,
} from './fixtures.js';
import { ok } from './http.js';
import { adjustBalance, askSettlement, fundedProvider } from './money.js';

export const SERVICE = { name: 'Lunch', price: 500, unit: 'perChild' };

const several = (length, make) => Promise.all(Array.from({ length }, make));

/**
 * A centre and a family with one of every record, and `strangers` of both roles. The clock ends up
 * frozen with nothing due, so that from then on only calls change the database.
 */
export async function buildWorld(server) {
  const [provider, parent, staff, otherProvider, otherParent] = await Promise.all([
    fundedProvider(server, 0, { capacity: 50, services: [SERVICE] }),
    parentWithChildren(server, 2),
    operator(server),
    approvedProvider(server),
    parentWithChildren(server),
  ]);
  const act = (action, { id }, body) => ok(provider.post(`/bookings/${id}/${action}`, body));
  const book = (start) =>
    acceptedBooking(parent, provider, { start, serviceIds: [provider.services[0].id] });
  const finish = (booking) => act('start', booking).then(() => act('complete', booking));

  const [early, today] = [2, 80].map((hours) => server.clock.fromNow(hours * HOUR));
  const [paid] = await several(2, () => book(early));
  const due = await several(7, () => book(today));
  await server.clock.freeze(early);
  await finish(paid);
  await server.clock.freeze(today);
  await adjustBalance(provider, 20_000);
  // This stores the release of the first earning, which the sweep would do at any moment.
  const settlement = await ok(askSettlement(provider, 21_000));

  const completed = await finish(due.pop());
  await ok(parent.post(`/parent/bookings/${paid.id}/review`, { rating: 5, text: 'Lovely' }));
  await act('cancel', await book(), { reasonCode: 'illness', reason: 'A cold' });
  const mediaUrl = await upload(provider);
  const story = await ok(provider.post('/stories', { mediaUrl, caption: 'Painting' }));
  const { conversationId } = paid;
  const photo = { clientId: 'first', text: 'Hello', imageUrl: await upload(parent) };
  const message = await ok(parent.post(`/conversations/${conversationId}/messages`, photo));
  const verified = { verification: 'verified' };
  await ok(staff.patch(`/operator/qualifications/${provider.qualification.id}`, verified));

  // Renewing a token is a write too.
  await Promise.all([otherProvider, otherParent].map((stranger) => stranger.freshToken()));

  return {
    server,
    provider,
    parent,
    operator: staff,
    strangers: { provider: otherProvider, parent: otherParent, operator: staff },
    completed,
    settlement,
    story,
    conversationId,
    message,
    mediaId: mediaUrl.split('/').at(-1),
    requested: () => requestBooking(parent, provider),
    accepted: () => book(),
    startable: async () => due.pop(),
    active: () => act('start', due.pop()),
  };
}
