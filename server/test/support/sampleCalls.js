import { newPhone, sentCode, signIn } from './client.js';
import { samplePdf, upload } from './files.js';
import { bookingBody, draftProvider, pendingProvider } from './fixtures.js';
import { ok } from './http.js';
import { askSettlement, fundedProvider, linkBankAccount, TEST_IBAN } from './money.js';
import { SERVICE } from './world.js';

const REASON = { reason: 'Plans changed' };
const HOURS = { start: '09:00', end: '17:00' };
const CHILD = { name: 'Noor', birthDate: '2024-03-01', emergencyPhone: '0501234567' };
const PROFILE = {
  type: 'nanny',
  displayName: 'Test Nanny',
  city: 'Riyadh',
  bio: '',
  languages: ['ar'],
  timeZone: 'Asia/Riyadh',
  currency: 'SAR',
};

const plain = (...paths) => Object.fromEntries(paths.map((path) => [`GET ${path}`, () => ({})]));
const idOf = async (call) => (await ok(call)).id;
const onNewProvider = (make, rest) => async (w) => {
  const as = await make(w.server);
  return { as, ...(await rest?.(as)) };
};
const certificateOf = async (provider) => ({
  title: 'First aid',
  issuer: 'Example Institute',
  year: 2021,
  fileUrl: await upload(provider, samplePdf()),
});
const bookingAction = (action, state, body) => ({
  [`POST /bookings/{id}/${action}`]: async (w) => ({ id: (await w[state]()).id, body }),
  [`POST /bookings/${action}`]: async (w) => ({
    body: { ids: [(await w[state]()).id], ...body },
    toStranger: 200,
  }),
});
const refreshBody = async (w) => ({
  body: { refreshToken: (await signIn(w.server)).refreshToken },
});
const request = (w) => ({
  body: bookingBody(w.parent, w.provider, { serviceIds: [w.provider.services[0].id] }),
  toStranger: 422,
});
const theSettlement = (w) => ({ id: w.settlement.id });

/**
 * For each route, how to prepare one valid call in the world `w`. The caller is the world's account
 * of the route's first role unless `as` names another. `toStranger` is the status that another
 * account of that role gets for the same call: 404 wherever there is an `id`, and null to skip it.
 */
const SAMPLE_CALLS = {
  ...plain('/health', '/openapi.json', '/home', '/timeline', '/availability', '/profile'),
  ...plain('/bookings', '/qualifications', '/services', '/reviews', '/regions', '/conversations'),
  ...plain('/notifications', '/notifications/settings', '/notifications/reminders'),
  ...plain('/stories', '/stories/audience', '/bank-accounts', '/settlements', '/transactions'),
  ...plain('/wallet', '/wallet/releases', '/earnings', '/earnings/expected', '/profile/deletion'),
  ...plain('/parent/profile', '/parent/children', '/parent/providers', '/parent/bookings'),
  ...plain('/parent/stories', '/operator/providers', '/operator/settlements'),
  ...plain('/operator/overdue-bookings', '/operator/audit-log', '/operator/reconciliation'),

  'POST /auth/otp/request': () => ({ body: { phone: newPhone(), role: 'parent' } }),
  async 'POST /auth/otp/verify'({ server }) {
    const target = newPhone();
    await ok(server.post('/auth/otp/request', { phone: target }));
    return { body: { target, code: await sentCode(server, target) } };
  },
  'POST /auth/refresh': refreshBody,
  'POST /auth/logout': refreshBody,

  'POST /media'() {
    const body = new FormData();
    body.append('file', new Blob([samplePdf()]));
    return { body };
  },
  'GET /media/{id}': (w) => ({ id: w.mediaId }),
  'POST /media/{id}/link': (w) => ({ id: w.mediaId }),
  async 'GET /media/{id}/signed'(w) {
    const { url } = await ok(w.provider.post(`/media/${w.mediaId}/link`));
    return { id: w.mediaId, query: { token: url.split('=')[1] } };
  },

  'POST /profile': onNewProvider(signIn, () => ({ body: PROFILE })),
  'PATCH /profile': onNewProvider(draftProvider, () => ({ body: { baseHourlyRate: 5000 } })),
  'DELETE /profile': onNewProvider(draftProvider),
  'POST /profile/submit': async (w) => {
    const as = await pendingProvider(w.server);
    await ok(w.operator.patch(`/operator/providers/${as.id}`, { status: 'draft', note: 'Blurry' }));
    return { as };
  },
  'PUT /availability': onNewProvider(draftProvider, () => ({
    body: {
      rules: [{ weekday: 1, ...HOURS }],
      exceptions: [{ date: '2027-03-01', ranges: [HOURS] }],
    },
  })),
  'POST /qualifications': async (w) => ({ body: await certificateOf(w.provider), toStranger: 422 }),
  'PATCH /qualifications/{id}': (w) => ({ id: w.provider.qualification.id, body: { year: 2019 } }),
  'DELETE /qualifications/{id}': async ({ provider }) => ({
    id: await idOf(provider.post('/qualifications', await certificateOf(provider))),
  }),
  'POST /services': () => ({ body: SERVICE }),
  'PATCH /services/{id}': async (w) => ({
    id: await idOf(w.provider.post('/services', SERVICE)),
    body: { price: 700 },
  }),
  'DELETE /services/{id}': async (w) => ({ id: await idOf(w.provider.post('/services', SERVICE)) }),
  'PUT /services/order': onNewProvider(draftProvider, async (as) => ({
    body: { ids: [await idOf(as.post('/services', SERVICE))] },
    toStranger: 422,
  })),

  'GET /bookings/{id}': (w) => ({ id: w.completed.id }),
  'GET /bookings/{id}/calendar.ics': (w) => ({ id: w.completed.id }),
  'POST /bookings/{id}/open-hours': async (w) => ({ id: (await w.requested()).id }),
  ...bookingAction('accept', 'requested'),
  ...bookingAction('reject', 'requested', REASON),
  ...bookingAction('cancel', 'accepted', REASON),
  ...bookingAction('start', 'startable'),
  ...bookingAction('complete', 'active'),

  'POST /notifications/read': (w) => ({ body: { ids: [w.completed.id] }, toStranger: 204 }),
  'POST /notifications/seen': () => ({ body: { upToSeq: 1 } }),
  'POST /notifications/test': () => ({}),
  'PATCH /notifications/settings': () => ({
    body: { kinds: { review: false }, quietHours: { enabled: true, ...HOURS } },
  }),

  'GET /conversations/{id}': (w) => ({ id: w.conversationId }),
  'GET /conversations/{id}/messages': (w) => ({ id: w.conversationId }),
  'POST /conversations/{id}/messages': (w) => ({
    id: w.conversationId,
    body: { clientId: 'reply', text: 'Welcome' },
  }),
  'POST /conversations/{id}/read': (w) => ({
    id: w.conversationId,
    body: { upToId: w.message.id },
  }),
  'GET /stories/{id}': (w) => ({ id: w.story.id }),
  'POST /stories': (w) => ({
    body: { mediaUrl: w.story.mediaUrl, audienceBookingIds: [w.completed.id] },
    toStranger: 422,
  }),

  'GET /transactions/{id}': async (w) => ({
    id: (await ok(w.provider.get('/transactions?type=earning'))).items[0].id,
  }),
  'GET /statements/{month}.csv': () => ({ id: '2027-02', toStranger: null }),
  'GET /statements/{month}.html': () => ({ id: '2027-02', toStranger: null }),
  'POST /bank-accounts': () => ({
    body: { holderName: 'Test', bankName: 'Bank', iban: TEST_IBAN },
  }),
  'DELETE /bank-accounts/{id}': async (w) => ({ id: (await linkBankAccount(w.provider)).id }),
  'GET /settlements/{id}': theSettlement,
  'POST /settlements': async (w) => {
    const as = await fundedProvider(w.server, 9000);
    return { as, body: { amount: 5000, bankAccountId: as.bankAccount.id }, toStranger: 404 };
  },

  'PUT /parent/profile': () => ({ body: { displayName: 'Renamed Parent' } }),
  'POST /parent/children': () => ({ body: CHILD }),
  'PATCH /parent/children/{id}': (w) => ({ id: w.parent.children[0].id, body: CHILD }),
  'GET /parent/providers/{id}': (w) => ({ id: w.provider.id, toStranger: 200 }),
  'POST /parent/quotes': request,
  'POST /parent/bookings': request,
  'GET /parent/bookings/{id}': (w) => ({ id: w.completed.id }),
  'POST /parent/bookings/{id}/cancel': async (w) => ({ id: (await w.accepted()).id, body: REASON }),
  'POST /parent/bookings/{id}/review': (w) => ({ id: w.completed.id, body: { rating: 4 } }),
  'POST /parent/stories/{id}/view': (w) => ({ id: w.story.id }),

  'GET /operator/providers/{id}': (w) => ({ id: w.provider.id }),
  'PATCH /operator/providers/{id}': async (w) => ({
    id: (await pendingProvider(w.server)).id,
    body: { status: 'approved' },
  }),
  'PATCH /operator/qualifications/{id}': (w) => ({
    id: w.provider.qualification.id,
    body: { verification: 'rejected', note: 'Out of date' },
  }),
  'GET /operator/settlements/{id}': theSettlement,
  'GET /operator/settlements/{id}/bookings': theSettlement,
  'PATCH /operator/settlements/{id}': async (w) => ({
    id: await idOf(askSettlement(await fundedProvider(w.server, 9000), 5000)),
    body: { status: 'processing' },
  }),
  'POST /operator/adjustments': (w) => ({
    body: { providerId: w.provider.id, type: 'fee', amount: -100, reason: 'Late cancellation' },
  }),
};

/** Prepares every operation's call before any is made, so that none depends on another's effect. */
export const prepareCalls = (world, operations) =>
  Promise.all(
    operations.map(async (operation) => {
      const prepare = SAMPLE_CALLS[operation.name];
      if (!prepare) throw new Error(`Add a call for ${operation.name} to sampleCalls.js`);
      return [operation, { as: world[operation.roles[0]], ...(await prepare(world)) }];
    }),
  );
