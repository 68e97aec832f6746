import { MAX_COUNT } from '@childcare/rules/limits';

import { sendRead } from '../../api/notifications';
import { currentSession, wipeAtSignOut } from '../../stores/session';
import { coalesce } from '../../utils/coalesce';

const unsent = new Set();
wipeAtSignOut(() => unsent.clear());

export const sendReadMarks = coalesce(async () => {
  while (unsent.size > 0 && currentSession()) {
    const ids = [...unsent].slice(0, MAX_COUNT.page);
    await sendRead({ ids });
    ids.forEach((id) => unsent.delete(id));
  }
});

/** For what is read in passing. Offline or before sign-in, it waits for the next catch-up. */
export function markReadSoon(ids) {
  ids.forEach((id) => unsent.add(id));
  sendReadMarks().catch(() => {});
}
