import { i18n } from '../i18n/i18n';

/** Every failed call. `status` is 0 when no reply came; `message` is ready to show. */
export class ApiError extends Error {
  constructor({ status, code, message = i18n.t(`errors.${code}`), fields = {}, details }) {
    super(message);
    Object.assign(this, { status, code, fields, details });
  }

  /** The server said no and changed nothing. After any other failure the outcome is unknown. */
  get refused() {
    return this.status >= 400 && this.status < 500;
  }
}

const SILENCES = { ETIMEDOUT: 'timeout', ECONNABORTED: 'timeout', ERR_CANCELED: 'cancelled' };

export function toApiError({ response, code }) {
  if (!response) return new ApiError({ status: 0, code: SILENCES[code] ?? 'unreachable' });
  const refusal = response.data?.error;
  return new ApiError({
    ...(refusal?.code ? refusal : { code: 'unexpected' }),
    status: response.status,
  });
}
