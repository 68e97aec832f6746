import { io } from 'socket.io-client';

import { eventually } from './eventually.js';

/**
 * A connected Socket.IO client that records what it hears and never reconnects by itself.
 * - `heard(name)`: the payloads so far.
 * - `next(name, matches?)`: the first payload not yet taken, waiting for it if need be.
 * - `ask(name, payload)`: emits and resolves to the ack.
 * A refused handshake rejects with the server's error.
 */
export async function connectSocket(server, auth) {
  const socket = io(server.url, {
    auth,
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  server.onStop(() => socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  socket.on('disconnect', (reason) => events.push({ name: 'disconnect', payload: reason }));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  const taken = new Set();
  const named = (name) => events.filter((event) => event.name === name);
  return Object.assign(socket, {
    heard: (name) => named(name).map((event) => event.payload),
    async next(name, matches = () => true) {
      const { payload } = await eventually(() => {
        const event = named(name).find((each) => !taken.has(each) && matches(each.payload));
        if (!event) throw new Error(`No such ${name} among ${JSON.stringify(events)}`);
        taken.add(event);
        return event;
      });
      return payload;
    },
    ask: (name, payload) => socket.timeout(20_000).emitWithAck(name, payload),
  });
}
