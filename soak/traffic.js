// What the people do. Each write has a mark of its own, by which the proofs find it and its copies.
import { HOUR, MINUTE, ok } from '../server/test/support/index.js';

const REASON = { reason: 'Plans changed' };
const READ_BEFORE_ACCEPT = 0.8;
const SETTLEMENT_PATHS = [['processing', 'paid'], ['processing', 'rejected'], ['rejected']];

export const markOfBooking = ({ start }) => new Date(start).toISOString();

export function createTraffic({ providers, parents, staff, clock, caller }) {
  const acknowledged = {
    bookings: [],
    transitions: [],
    messages: [],
    settlements: [],
    moves: [],
    adjustments: [],
  };
  const awaitingCare = [];
  let serial = 0;
  const nextSerial = () => (serial += 1);

  /** The reply of a success, which is remembered under `kind`. Only the given refusals may occur. */
  async function record(kind, call, refusals, facts) {
    const { status, body } = await call;
    if (status < 300) {
      acknowledged[kind].push({ id: body.id, ...facts });
      return body;
    }
    if (!refusals.includes(body.error.code))
      caller.surprises.push(`${kind}: refused as ${body.error.code}`);
    return null;
  }

  function act(account, { id }, action, status, refusals = []) {
    const path = `${account.role === 'parent' ? '/parent' : ''}/bookings/${id}/${action}`;
    return record('transitions', caller.as(account).post(path, REASON), refusals, { status });
  }

  async function request(parent, provider, from, hours) {
    // The milliseconds of its start are a booking's mark.
    const start = new Date(from + (nextSerial() % MINUTE));
    const body = {
      providerId: provider.id,
      childIds: parent.children.map(({ id }) => id),
      start,
      end: new Date(+start + hours * HOUR),
    };
    const call = caller.as(parent).post('/parent/bookings', body);
    return record('bookings', call, ['starts_too_soon'], { mark: markOfBooking(body) });
  }

  const readEverything = (provider) =>
    ok(caller.as(provider).post('/notifications/read', { all: true }));

  /** More parents than there are places ask for one time, and all are accepted at once. */
  async function contest(dice) {
    const provider = dice.pick(providers);
    const from = (Math.ceil(clock.now() / HOUR) + 2 + dice.below(18)) * HOUR;
    const rivals = dice.shuffle(parents).slice(0, provider.profile.capacity + 2);
    const requests = await Promise.all(
      rivals.map((parent) => request(parent, provider, from, 1 + dice.below(2))),
    );
    // Accepting an unread request writes the provider's unread count, which would hide a lost lock.
    if (dice.chance(READ_BEFORE_ACCEPT)) await readEverything(provider);
    await Promise.all(
      requests.map(async (booking, index) => {
        if (!booking) return;
        if (await act(provider, booking, 'accept', 'accepted', ['fully_booked', 'expired'])) {
          if (dice.chance(0.8)) awaitingCare.push({ provider, booking });
          else await act(dice.pick([provider, rivals[index]]), booking, 'cancel', 'cancelled');
        } else if (dice.chance(0.5)) {
          await act(provider, booking, 'reject', 'rejected', ['expired']);
        }
      }),
    );
  }

  // Only once its time is over, so that no place is freed early and the capacity proof is exact.
  async function giveCare() {
    const index = awaitingCare.findIndex(({ booking }) => Date.parse(booking.end) <= clock.now());
    if (index < 0) return;
    const [{ provider, booking }] = awaitingCare.splice(index, 1);
    await act(provider, booking, 'start', 'active');
    await act(provider, booking, 'complete', 'completed');
  }

  async function adjust(dice) {
    const amount = dice.pick([1, 1, -1]) * (1 + dice.below(9000));
    const mark = `Correction ${nextSerial()}`;
    const body = { providerId: dice.pick(providers).id, type: 'adjustment', amount, reason: mark };
    await record('adjustments', caller.as(staff).post('/operator/adjustments', body), [], { mark });
  }

  async function settle(provider, dice) {
    const amount = 5000 + nextSerial();
    const body = { amount, bankAccountId: provider.bankAccount.id };
    const call = caller.as(provider).post('/settlements', body);
    const settlement = await record(
      'settlements',
      call,
      ['settlement_open', 'insufficient_funds'],
      { mark: amount },
    );
    if (!settlement) return;
    for (const status of dice.pick(SETTLEMENT_PATHS)) {
      const change = { status, reference: 'Transfer 1', note: 'Checked' };
      const move = caller.as(staff).patch(`/operator/settlements/${settlement.id}`, change);
      // A PATCH takes no key, so its repeat is refused.
      await record('moves', move, ['settlement_move'], { status });
    }
  }

  function withdrawTwice(dice) {
    const provider = dice.pick(providers);
    return Promise.all([settle(provider, dice), settle(provider, dice)]);
  }

  async function chat(dice) {
    const member = caller.as(dice.pick([...providers, ...parents]));
    const conversation = dice.pick((await ok(member.get('/conversations'))).items);
    if (!conversation) return;
    const mark = `Message ${nextSerial()}`;
    const call = member.post(`/conversations/${conversation.id}/messages`, {
      clientId: mark,
      text: mark,
    });
    await record('messages', call, ['chat_read_only'], { mark });
  }

  async function lookAround(dice) {
    const provider = dice.pick(providers);
    await ok(caller.as(provider).get(dice.pick(['/home', '/wallet', '/transactions'])));
    await readEverything(provider);
  }

  const ERRANDS = [
    contest,
    contest,
    giveCare,
    giveCare,
    giveCare,
    giveCare,
    adjust,
    withdrawTwice,
    chat,
    lookAround,
  ];
  return { acknowledged, runErrand: (dice) => dice.pick(ERRANDS)(dice) };
}
