/** Things to do at given instants, played in order on the server's clock. */
export function createTimeline(clock) {
  const moments = new Map();
  return {
    at(instant, action) {
      moments.set(instant, [...(moments.get(instant) ?? []), action]);
    },

    /** Plays all that is due before `end`, and leaves the clock there. */
    async playUntil(end) {
      const due = [...moments].filter(([instant]) => instant < end).sort(([a], [b]) => a - b);
      for (const [instant, actions] of due) {
        await clock.set(instant);
        await Promise.all(actions.map((action) => action()));
      }
      await clock.set(end);
    },
  };
}
