import { create } from 'zustand';

import { wipeAtSignOut } from './session';

export const useToastStore = create(() => ({ toast: null }));

/** Shows one line for a few seconds. `tone` is `success` or `error`. */
export const showToast = (message, tone = 'success') =>
  useToastStore.setState({ toast: { message, tone, shownAt: Date.now() } });

export const hideToast = () => useToastStore.setState({ toast: null });

wipeAtSignOut(hideToast);
