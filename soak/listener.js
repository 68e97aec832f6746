import { setTimeout as sleep } from 'node:timers/promises';

import { io } from 'socket.io-client';

import { allItems } from '../server/test/support/index.js';

const RECONNECT_AFTER = 100;

/**
 * One account's phone. It holds a socket to either server and reads the list only on connecting,
 * so a notification that a live socket skips stays missing from `received` (id by seq).
 */
export function startListener(account, { servers, caller, dice }) {
  const received = new Map();
  const listener = { account, received, faults: [], live: 0 };
  let caughtUpTo = 0;
  let socket;
  let stopped = false;
  let announceStop;
  const stopRequested = new Promise((resolve) => (announceStop = resolve));

  async function listenOnce() {
    const { token } = account;
    socket = io(dice.pick(servers).url, {
      auth: { token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    let previous;
    socket.on('notification:new', ({ id, seq, [`${account.role}Id`]: recipientId }) => {
      if (recipientId !== account.id) listener.faults.push(`heard ${recipientId}'s notification`);
      if (previous && seq !== previous + 1) listener.faults.push(`heard ${seq} after ${previous}`);
      previous = seq;
      received.set(seq, id);
      listener.live += 1;
    });
    const ended = new Promise((resolve) => socket.once('disconnect', resolve));
    const refusal = await Promise.race([
      new Promise((resolve) => socket.once('connect', resolve).once('connect_error', resolve)),
      ended,
      stopRequested,
    ]);
    if (refusal?.data) return caller.renew(account, token);
    if (refusal || stopped) return;

    while (received.has(caughtUpTo + 1)) caughtUpTo += 1;
    const missed = await allItems(
      caller.as(account),
      `/notifications?after=${caughtUpTo}&limit=100`,
    );
    for (const { id, seq } of missed) received.set(seq, id);
    await ended;
  }

  const running = (async () => {
    while (!stopped) {
      await listenOnce().catch((error) => listener.faults.push(error.message));
      socket.close();
      await sleep(RECONNECT_AFTER);
    }
  })();

  return Object.assign(listener, {
    /** Cuts the connection with no goodbye, as a lost signal does. */
    drop: () => socket.io.engine?.transport.ws?.terminate(),
    stop() {
      stopped = true;
      announceStop();
      socket.close();
      return running;
    },
  });
}
