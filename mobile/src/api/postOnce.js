import { wipeAtSignOut } from '../stores/session';
import { randomId } from '../utils/randomId';
import { http } from './http';

// After this long, sending the same thing again is a new wish and not a retry.
const RETRY_WINDOW_MS = 30 * 60_000;

const unanswered = new Map();
wipeAtSignOut(() => unanswered.clear());

/** A POST that acts once: until the server has answered it, a repeat carries the same key. */
export async function postOnce(path, body = {}) {
  const call = JSON.stringify([path, body]);
  const earlier = unanswered.get(call);
  const key = earlier && Date.now() - earlier.at < RETRY_WINDOW_MS ? earlier.key : randomId();
  unanswered.set(call, { key, at: Date.now() });
  try {
    const reply = await http.post(path, body, { headers: { 'Idempotency-Key': key } });
    unanswered.delete(call);
    return reply;
  } catch (error) {
    // A refusal of a retry (too fast, say) tells nothing of what became of the first try.
    if (error.refused && !earlier) unanswered.delete(call);
    throw error;
  }
}
