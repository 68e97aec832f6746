import { io } from 'socket.io-client';

import { ApiError } from '../api/ApiError';
import { renewSession } from '../api/http';
import { SERVER_URL } from '../config/server';
import { noteReachable, useConnectionStore } from '../stores/connection';
import { currentSession } from '../stores/session';
import { currentLanguage, useSettingsStore } from '../stores/settings';
import { onForeground } from './foreground';

const ACK_TIMEOUT_MS = 10_000;
const RETRY_DELAYS_MS = [0, 1000, 3000, 10_000, 30_000];

let offeredSession = null;

const socket = io(SERVER_URL, {
  autoConnect: false,
  // Without polling, several server processes need no sticky sessions.
  transports: ['websocket'],
  auth: (send) => {
    offeredSession = currentSession();
    send({ token: offeredSession?.accessToken, language: currentLanguage() });
  },
});

/** Listens until the returned function is called. `connect` fires on every reconnection too. */
export function onSocketEvent(event, handler) {
  socket.on(event, handler);
  return () => socket.off(event, handler);
}

/** Resolves to the server's ack. Nothing is buffered: with no connection or no ack, it rejects. */
export async function emitWithAck(event, payload) {
  if (!socket.connected) throw new ApiError({ status: 0, code: 'unreachable' });
  try {
    return await socket.timeout(ACK_TIMEOUT_MS).emitWithAck(event, payload);
  } catch {
    throw new ApiError({ status: 0, code: 'timeout' });
  }
}

/** Keeps the one connection up until the returned function is called. */
export function keepSocketOpen() {
  let wanted = true;
  let refusals = 0;
  let retry;

  const reconnect = () => wanted && socket.disconnect().connect();
  const connectIfDown = () => !socket.connected && reconnect();

  // Socket.IO retries a lost connection by itself, but not one that the server refused or ended.
  function retryLater() {
    clearTimeout(retry);
    retry = setTimeout(connectIfDown, RETRY_DELAYS_MS[refusals] ?? RETRY_DELAYS_MS.at(-1));
    refusals += 1;
  }

  const stops = [
    onForeground(connectIfDown),
    onSocketEvent('connect', () => {
      refusals = 0;
      useConnectionStore.setState({ live: true });
      noteReachable(true);
    }),
    onSocketEvent('disconnect', (reason) => {
      useConnectionStore.setState({ live: false });
      if (reason === 'io server disconnect') retryLater();
      else if (socket.active) noteReachable(false);
    }),
    onSocketEvent('connect_error', async (error) => {
      if (socket.active) return;
      if (error.data?.code === 'unauthenticated' && offeredSession) {
        // If the refresh cannot get through, the next refused handshake tries it again.
        await renewSession(offeredSession).catch(() => {});
      }
      if (wanted) retryLater();
    }),
    useConnectionStore.subscribe((now, before) => {
      if (now.online && !before.online) connectIfDown();
      // A connection that died unannounced would otherwise count as live until its next ping.
      if (!now.online && before.online && socket.connected) reconnect();
    }),
    useSettingsStore.subscribe((now, before) => now.language !== before.language && reconnect()),
  ];
  socket.connect();

  return () => {
    wanted = false;
    clearTimeout(retry);
    socket.disconnect();
    stops.forEach((stop) => stop());
  };
}
