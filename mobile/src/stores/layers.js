import { create } from 'zustand';

/** How many sheets and other modals are showing, and when the last one closed. */
export const useLayerStore = create(() => ({ open: 0, closedAt: 0 }));

/** Counts one as open until the returned function is called. */
export function noteLayerOpen() {
  useLayerStore.setState(({ open }) => ({ open: open + 1 }));
  return () => useLayerStore.setState(({ open }) => ({ open: open - 1, closedAt: Date.now() }));
}
