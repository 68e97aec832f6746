import { useSyncExternalStore } from 'react';

import { serverNow, useClockStore } from '../stores/clock';

const listeners = new Set();
let now = 0;
let timer;

function tick() {
  now = serverNow();
  listeners.forEach((listener) => listener());
}

useClockStore.subscribe(tick);

// One timer serves every caller, so that all countdowns on a screen turn over together.
function subscribe(listener) {
  if (listeners.size === 0) {
    now = serverNow();
    timer = setInterval(tick, 1000);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

function read() {
  if (Math.abs(serverNow() - now) > 2000) now = serverNow();
  return now;
}

/** Redraws its caller only when `derive(serverTimeMs)`, a primitive, changes. */
export const useFromClock = (derive) => useSyncExternalStore(subscribe, () => derive(read()));

/** The server's time in milliseconds, rounded down to `stepMs`; redraws its caller at each step. */
export const useNow = (stepMs = 1000) => useFromClock((time) => time - (time % stepMs));
