import { create } from 'zustand';

// A reply's travel time blurs the reading, and a countdown must not stutter with it.
const TOLERANCE_MS = 1000;

/** How far the server's clock is ahead of the phone's, in milliseconds. */
export const useClockStore = create(() => ({ offset: 0 }));

export const serverNow = () => Date.now() + useClockStore.getState().offset;

export function noteServerTime(serverTime) {
  if (Math.abs(serverTime - serverNow()) > TOLERANCE_MS) {
    useClockStore.setState({ offset: serverTime - Date.now() });
  }
}
