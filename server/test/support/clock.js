import { DAY, HOUR, MINUTE, SECOND } from '#rules/durations';

export { DAY, HOUR, MINUTE, SECOND };

/** Monday 1 February 2027, 06:00 in Riyadh. */
const DEFAULT_START = '2027-02-01T06:00:00+03:00';

/** `riyadh('2027-02-01 09:00')` is that local time as an ISO instant. */
export const riyadh = (local) => new Date(`${local.replace(' ', 'T')}+03:00`).toISOString();

const epochMs = (instant) => new Date(instant).getTime();

function sendShift(child, shift) {
  return new Promise((resolve) => {
    const done = () => {
      child.off('message', done).off('disconnect', done);
      resolve();
    };
    child
      .on('message', done)
      .on('disconnect', done)
      .send(shift, () => {});
  });
}

/** The time of one or more server processes. It keeps ticking unless frozen. */
export function createClock(start = DEFAULT_START) {
  const children = new Set();
  let shift = { offset: epochMs(start) - Date.now() };
  const now = () => shift.frozenAt ?? Date.now() + shift.offset;

  async function apply(next) {
    shift = next;
    await Promise.all([...children].map((child) => sendShift(child, next)));
  }
  const set = (instant) => apply({ offset: epochMs(instant) - Date.now() });
  const freeze = (instant = now()) => apply({ frozenAt: epochMs(instant) });

  return {
    /** Epoch milliseconds. */
    now,
    /** An ISO instant `ms` from now, on a whole minute. */
    fromNow: (ms) => new Date(Math.ceil((now() + ms) / MINUTE) * MINUTE).toISOString(),
    set,
    /** Stops the clock at an instant, for exact boundaries; `set` starts it again. */
    freeze,
    advance: (ms) => (shift.frozenAt === undefined ? set : freeze)(now() + ms),
    /** What `fork` needs to start a process on this clock; pass the process to `attach`. */
    forkOptions: () => ({
      execArgv: ['--import', new URL('./shiftedDate.js', import.meta.url).href],
      env: { SHIFTED_CLOCK: JSON.stringify(shift) },
    }),
    attach(child) {
      children.add(child);
      child.once('disconnect', () => children.delete(child));
    },
  };
}
