/**
 * Runs `task` one at a time. Calls that come while it runs share a single further run, so each
 * call is followed by a run that starts after it. Resolves when that run is done.
 */
export function coalesce(task) {
  let running = null;
  let next = null;

  function run() {
    next = null;
    running = (async () => task())().finally(() => (running = null));
    return running;
  }

  return () => next ?? (running ? (next = running.then(run, run)) : run());
}
