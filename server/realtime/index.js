import { Server } from 'socket.io';

import { MAX_COUNT, MAX_KILOBYTES } from '#rules/limits';
import {
  DEVICES_REVOKED,
  loadRevocations,
  rememberRevoked,
} from '../controllers/auth/revocations.js';
import { identify } from '../controllers/auth/signIns.js';
import { presentNotification } from '../controllers/notifications/present.js';
import { rememberLanguage } from '../controllers/notifications/settings.js';
import { followEvents } from '../database/eventFeed.js';
import { LANGUAGES, translatorFor } from '../i18n/index.js';
import { describeFailure } from '../middleware/errors.js';
import { spendHandshake } from '../middleware/rateLimits.js';
import { log } from '../utils/log.js';
import { Refusal } from '../utils/Refusal.js';
import { serveChat } from './chat.js';

const CHECK_TOKENS_EVERY = 1000;

// Events that are worded or shaped for each reader; any other goes out as it was emitted.
const PRESENTERS = { 'notification:new': presentNotification };

async function admitSocket(socket, next) {
  const { auth, headers } = socket.handshake;
  const asked = auth.language ?? headers['accept-language']?.slice(0, 2);
  const language = LANGUAGES.includes(asked) ? asked : 'en';
  const t = translatorFor(language);
  try {
    socket.data.actor = { ...identify(auth.token), language, t };
    await spendHandshake(socket.data.actor);
    if (socket.nsp.adapter.rooms.get(socket.data.actor.id)?.size >= MAX_COUNT.socketsPerAccount) {
      throw new Refusal(429, 'too_many_connections');
    }
    next();
  } catch (failure) {
    const { error } = describeFailure(failure, t);
    next(Object.assign(new Error(error.message), { data: error }));
  }
}

function welcomeSocket(socket) {
  const { actor } = socket.data;
  socket.join(actor.id);
  serveChat(socket);
  if (socket.handshake.auth.language === actor.language) {
    rememberLanguage(actor).catch((error) => log.warn({ err: error }, 'A language was not saved'));
  }
}

/** Timers would miss a change of the clock, so each token is compared with `Date` instead. */
function endIfExpired(socket) {
  if (socket.data.actor.until <= Date.now()) socket.disconnect(true);
  return socket.disconnected;
}

/** Serves Socket.IO on the HTTP server. Resolves to a function that stops it. */
export async function startRealtime(httpServer) {
  const io = new Server(httpServer, {
    cors: { origin: '*' },
    serveClient: false,
    maxHttpBufferSize: MAX_KILOBYTES.socketPayload * 1024,
  });
  io.use(admitSocket).on('connection', welcomeSocket);

  const { sockets, adapter } = io.sockets;
  const socketsOf = (accountId) =>
    [...(adapter.rooms.get(accountId) ?? [])].map((id) => sockets.get(id));

  function deliver({ to, name, payload }) {
    if (name === DEVICES_REVOKED) rememberRevoked(payload.deviceIds);
    for (const socket of socketsOf(to)) {
      if (endIfExpired(socket)) continue;
      const { actor } = socket.data;
      if (name !== DEVICES_REVOKED)
        socket.emit(name, PRESENTERS[name]?.(payload, actor) ?? payload);
      else if (payload.deviceIds.includes(actor.deviceId)) socket.disconnect(true);
    }
  }

  // Closing a transport makes its client reconnect, and so catch up on what it missed.
  const dropConnections = () => sockets.forEach((socket) => socket.conn.close());

  const stopFeed = await followEvents({
    onEvent: deliver,
    async onFreshStart() {
      await loadRevocations();
      dropConnections();
    },
  });
  const tokenCheck = setInterval(() => sockets.forEach(endIfExpired), CHECK_TOKENS_EVERY);
  return async () => {
    clearInterval(tokenCheck);
    io.engine.close();
    await stopFeed();
  };
}
