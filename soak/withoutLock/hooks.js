const FILE = '/server/controllers/support/transactions.js';

// The lock has two parts: a write to the provider, and a queue in front of it.
const REWRITES = [
  [
    /Provider\.collection\.findOneAndUpdate\(\s*filter,\s*\{ \$inc: \{ lockCount: 1 \} \},/,
    'Provider.collection.findOne(filter,',
  ],
  [/queues\.acquire\(providerId,/, 'queues.acquire(String(Math.random()),'],
];

export function withoutLock(source) {
  return REWRITES.reduce((text, [part, replacement]) => {
    if (!part.test(text)) throw new Error(`The lock has changed: update ${import.meta.url}.`);
    return text.replace(part, replacement);
  }, source);
}

export async function load(url, context, nextLoad) {
  const loaded = await nextLoad(url, context);
  return url.endsWith(FILE) ? { ...loaded, source: withoutLock(String(loaded.source)) } : loaded;
}
