import { ApiError } from '../../api/ApiError';
import { serverNow } from '../../stores/clock';
import { useConnectionStore } from '../../stores/connection';
import {
  isOwnEntry,
  loadOutbox,
  noteProgress,
  removeEntry,
  saveEntry,
  useOutboxStore,
} from '../../stores/outbox';
import { currentSession, wipeAtSignOut } from '../../stores/session';
import { randomId } from '../../utils/randomId';
import { FileProblem } from '../media/FileProblem';
import { dropKeptFile, dropKeptFiles, keepFile, keptFileUri } from '../media/localFiles';
import { uploadFile } from '../media/upload';
import { emitWithAck } from '../socket';
import { cacheMessage, refreshChatCounts } from './cache';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;
// Refusals that pass by themselves. An upload left unused for a day is gone, and is made again.
const PASSING = ['too_fast', 'unauthenticated', 'signedOut', 'file_unknown'];

// Each conversation sends one message at a time, and holds up no other.
const lanes = new Map();

const allEntries = () => useOutboxStore.getState().entries;

// The clock tells tabs' messages apart, but must not reorder them if it is set back.
const lastPlace = () => Math.max(Date.now(), (allEntries().at(-1)?.place ?? 0) + 1);

async function uploadPhoto(entry) {
  const uri = await keptFileUri(entry.clientId);
  if (!uri) throw new FileProblem('fileUnreadable');
  const report = (progress) => noteProgress(entry.clientId, progress);
  const imageUrl = await uploadFile(uri, report).finally(() => report(undefined));
  await saveEntry({ ...entry, imageUrl });
  return imageUrl;
}

export async function discardMessage(entry) {
  await removeEntry(entry);
  if (entry.imageRatio) await dropKeptFile(entry.clientId);
}

// The server knows a clientId again, so a message whose ack was lost is safe to send twice.
async function deliver(entry) {
  const { conversationId, clientId, text, imageRatio } = entry;
  const imageUrl = entry.imageUrl ?? (imageRatio && (await uploadPhoto(entry)));
  if (!isOwnEntry(entry)) return;
  const payload = { conversationId, clientId, text, imageUrl };
  const { message, error } = await emitWithAck('message:send', payload);
  if (error?.code === 'file_unknown') await saveEntry({ ...entry, imageUrl: undefined });
  if (error) throw new ApiError(error);
  cacheMessage(message);
  await discardMessage(entry);
}

async function failIfRefused(entry, error) {
  if (!error.refused || PASSING.includes(error.code)) throw error;
  await saveEntry({ ...entry, imageUrl: undefined, failure: error.message });
  refreshChatCounts();
}

async function drain(conversationId) {
  const lane = lanes.get(conversationId) ?? { failures: 0 };
  if (lane.busy) return;
  lanes.set(conversationId, lane);
  clearTimeout(lane.timer);
  const isWaiting = (entry) =>
    entry.conversationId === conversationId && !entry.failure && isOwnEntry(entry);

  lane.busy = true;
  try {
    // Without a connection there is nothing to retry: the next `connect` starts again.
    while (useConnectionStore.getState().live && allEntries().some(isWaiting)) {
      const entry = allEntries().find(isWaiting);
      await deliver(entry).catch((error) => failIfRefused(entry, error));
      lane.failures = 0;
    }
  } catch {
    const pause = Math.min(FIRST_PAUSE_MS * 2 ** lane.failures, LONGEST_PAUSE_MS);
    lane.failures += 1;
    lane.timer = setTimeout(() => drain(conversationId), pause);
  }
  lane.busy = false;
}

const drainAll = () => new Set(allEntries().map((entry) => entry.conversationId)).forEach(drain);

async function enqueue(entry) {
  await saveEntry({ ...entry, failure: undefined, place: lastPlace(), createdAt: serverNow() });
  drain(entry.conversationId);
}

/** Resolves once the message is stored on this device. `photo` is a prepared file. */
export async function queueMessage(conversationId, { text, photo }) {
  const clientId = randomId();
  if (photo) await keepFile(clientId, photo.uri);
  const sessionId = currentSession().id;
  await enqueue({ sessionId, conversationId, clientId, text, imageRatio: photo?.ratio });
}

/** Puts a failed message at the end of the queue. */
export const resendMessage = enqueue;

/** Sends what an earlier run left and whatever is queued, until the returned function is called. */
export function runOutbox() {
  loadOutbox().then(drainAll);
  const stop = useConnectionStore.subscribe(
    (now, before) => now.live && !before.live && drainAll(),
  );
  return () => {
    stop();
    lanes.forEach((lane) => clearTimeout(lane.timer));
    lanes.clear();
  };
}

wipeAtSignOut(dropKeptFiles);
