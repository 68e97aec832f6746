import { AxiosError } from 'axios';

import { http } from '../src/api/http';

/** Throw one from a handler to have the call refused. */
export const refusal = (status, code, message = code, more = {}) => ({
  status,
  error: { code, message, ...more },
});

/** Throw this from a handler to have no reply arrive. */
export const NO_REPLY = Symbol('no reply');

/**
 * Answers the app's HTTP calls from `routes`, such as `{'GET /home': body}`, where a body may be a
 * function of `{body, params, headers}`. Returns the list of calls made.
 */
export function serve(routes) {
  const calls = [];
  http.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const call = { route, body, params: config.params, headers: config.headers.toJSON() };
    calls.push(call);
    try {
      if (!(route in routes)) throw refusal(404, 'not_found');
      const data = typeof routes[route] === 'function' ? await routes[route](call) : routes[route];
      return { status: 200, data, headers: {}, config };
    } catch (thrown) {
      const response =
        thrown === NO_REPLY ? undefined : { status: thrown.status, data: thrown, headers: {} };
      throw new AxiosError('failed', 'ERR_NETWORK', config, null, response);
    }
  };
  return calls;
}
