import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Polls until `check` passes and returns its result. It fails by throwing or by returning false,
 * null or undefined, so a check made of assertions ends with `return true`.
 */
export async function eventually(check, { timeout = 20_000, interval = 20 } = {}) {
  const deadline = performance.now() + timeout;
  for (;;) {
    let failure;
    try {
      const result = await check();
      if (result !== false && result != null) return result;
    } catch (error) {
      failure = error;
    }
    if (performance.now() > deadline) throw failure ?? new Error(`Never happened: ${check}`);
    await sleep(interval);
  }
}
