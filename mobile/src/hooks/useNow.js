import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

import { serverNow, useClockStore } from '../stores/clock';

const listeners = new Set();
let now = 0;
let timer;
let frame;

function tick() {
  now = serverNow();
  listeners.forEach((listener) => listener());
}

useClockStore.subscribe(tick);

function tickSoon() {
  cancelAnimationFrame(frame);
  frame = requestAnimationFrame(() => setTimeout(tick));
}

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

// A screen that is out of sight stands still, and catches up just after it is drawn again.
function subscribeOn(screen, listener) {
  if (!screen) return subscribe(listener);
  const stops = [
    subscribe(() => screen.isFocused() && listener()),
    screen.addListener('focus', () => tickSoon()),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Redraws its caller only when `derive(serverTimeMs)`, a primitive, changes. */
export function useFromClock(derive) {
  const screen = use(NavigationContext);
  const follow = useCallback((listener) => subscribeOn(screen, listener), [screen]);
  return useSyncExternalStore(follow, () => derive(read()));
}

/** The server's time in milliseconds, rounded down to `stepMs`; redraws its caller at each step. */
export const useNow = (stepMs = 1000) => useFromClock((time) => time - (time % stepMs));
