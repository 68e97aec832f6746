import { create } from 'axios';

import { SERVER_URL } from '../config/server';
import { noteServerTime } from '../stores/clock';
import { noteReachable } from '../stores/connection';
import { currentSession, endSession, keepTokens, resumeSession } from '../stores/session';
import { currentLanguage } from '../stores/settings';
import { tokenVault } from '../stores/tokenVault';
import { ApiError, toApiError } from './ApiError';

/** Resolves to the reply's body or rejects with an ApiError. `anonymous: true` sends no token. */
export const http = create({ baseURL: SERVER_URL, timeout: 15_000 });

const signedOut = () => new ApiError({ status: 401, code: 'signedOut' });

async function rotateTokens(stale) {
  // Another tab may have rotated them while we waited for the lock.
  await resumeSession();
  const session = currentSession();
  if (session?.id !== stale.id) throw signedOut();
  if (session.refreshToken !== stale.refreshToken) return;

  const stillOurs = () => currentSession()?.id === session.id;
  const { refreshToken } = session;
  const tokens = await http
    .post('/auth/refresh', { refreshToken }, { anonymous: true })
    .catch(async (error) => {
      if (error.status === 401 && stillOurs()) await endSession();
      throw error;
    });
  if (!stillOurs()) throw signedOut();
  await keepTokens(tokens, session.id);
}

let renewal = null;

/** Replaces the tokens of `stale`, the session that was just refused. Callers share one refresh. */
export function renewSession(stale) {
  renewal ??= tokenVault
    .exclusively(() => rotateTokens(stale))
    .finally(() => {
      renewal = null;
    });
  return renewal;
}

function noteReply({ headers }) {
  noteReachable(true);
  noteServerTime(Number(headers['x-server-time']));
}

http.interceptors.request.use((config) => {
  config.headers['Accept-Language'] = currentLanguage();
  config.session = config.anonymous ? null : currentSession();
  if (config.session) config.headers.Authorization = `Bearer ${config.session.accessToken}`;
  return config;
});

http.interceptors.response.use(
  (response) => {
    noteReply(response);
    return response.data;
  },
  async (failure) => {
    const error = toApiError(failure);
    if (failure.response) noteReply(failure.response);
    else if (error.code !== 'cancelled') noteReachable(false);

    const { config } = failure;
    if (error.status !== 401 || !config.session || config.renewed) throw error;
    await renewSession(config.session);
    return http.request({ ...config, renewed: true });
  },
);
