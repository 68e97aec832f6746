import { MAX_COUNT } from '@childcare/rules/limits';

import { coalesce } from '../../utils/coalesce';

/**
 * Hands each notification to `announce(items, {missed})` once and in order, however the socket and
 * the fetches interleave. Its whole state is the last `seq` announced, which `place` keeps across
 * restarts. While `canAnnounce()` is false that stands still, and a later catch-up has the rest.
 */
export function createInboxSync({ readPage, place, canAnnounce, announce }) {
  let cursor = null;
  let firstHeard = Infinity;

  function moveTo(seq) {
    cursor = seq;
    place.write(seq);
  }

  function pass(items, missed) {
    const fresh = items.filter(({ seq }) => seq > cursor);
    if (fresh.length === 0 || !canAnnounce()) return;
    moveTo(fresh.at(-1).seq);
    return announce(fresh, { missed });
  }

  // A new sign-in has missed nothing: it starts from the newest.
  async function findPlace() {
    const stored = await place.read();
    moveTo(stored ?? Math.min((await readPage({ limit: 1 })).lastSeq, firstHeard - 1));
  }

  const catchUp = coalesce(async () => {
    if (cursor === null) await findPlace();
    const after = cursor;
    const items = [];
    let page;
    do {
      page = await readPage({ after, limit: MAX_COUNT.page, cursor: page?.nextCursor });
      items.push(...page.items);
    } while (page.nextCursor);

    // The server was restored from a backup, and will use those numbers again.
    if (page.lastSeq < after) moveTo(page.lastSeq);
    await pass(items, true);
  });

  return {
    catchUp,
    position: () => cursor,

    /** Takes a live notification. One that does not follow the last starts a catch-up. */
    async receive(item) {
      if (cursor === null) firstHeard = Math.min(firstHeard, item.seq);
      if (cursor === null || item.seq > cursor + 1) await catchUp();
      else await pass([item], false);
    },
  };
}
