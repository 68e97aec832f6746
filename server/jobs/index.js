import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { expireRequests } from '../controllers/bookings/expiry.js';
import { purgeMedia } from '../controllers/media/purge.js';
import { releaseEarnings } from '../controllers/money/release.js';
import { resealIbans } from '../controllers/money/resealing.js';
import { queueFallbackTexts } from '../controllers/notifications/fallback.js';
import { purgeOutdated } from '../controllers/purge.js';
import { purgeStories } from '../controllers/stories/purge.js';
import { finishTexts, sendTexts } from '../controllers/texts/sendTexts.js';
import { removeAbandonedUploads } from '../middleware/uploads.js';
import { log } from '../utils/log.js';

const PAUSE = 2000;

// Each finds its work by an indexed due date, and is safe on several processes at once.
// One that resolves to true may have more to do, and runs again without a pause.
const JOBS = [
  sendTexts,
  queueFallbackTexts,
  expireRequests,
  releaseEarnings,
  purgeOutdated,
  purgeMedia,
  purgeStories,
];

const ONCE_AT_START = [removeAbandonedUploads, resealIbans];

const attempt = (job) => job().catch((error) => log.warn({ err: error }, `${job.name} failed`));

async function repeat(job, signal) {
  while (!signal.aborted) {
    const more = await attempt(job);
    if (more !== true) await sleep(PAUSE, null, { signal }).catch(() => {});
  }
}

/** Runs each job in its own loop, so that a slow one delays no other. Returns their stop. */
export function startJobs() {
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const running = [
    ...ONCE_AT_START.map(attempt),
    ...JOBS.map((job) => repeat(job, stopping.signal)),
  ];
  return () => {
    stopping.abort();
    return Promise.all(running).then(finishTexts);
  };
}
