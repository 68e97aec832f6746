import { create } from 'zustand';

import { wipeAtSignOut } from './session';

const NO_BANNER = { items: [], missed: false, shownAt: 0 };

/** The notices of the one banner. `missed` makes it the summary of an absence. */
export const useBannerStore = create(() => NO_BANNER);

/** What arrives while a banner shows joins it, so a burst is one banner. */
export const addToBanner = (items, missed = false) =>
  useBannerStore.setState((banner) => ({
    items: [...banner.items, ...items],
    missed: banner.missed || missed,
    shownAt: Date.now(),
  }));

export const closeBanner = () => useBannerStore.setState(NO_BANNER);

export function dropFromBanner(isOutdated) {
  const { items } = useBannerStore.getState();
  if (items.every(isOutdated)) closeBanner();
  else if (items.some(isOutdated)) {
    useBannerStore.setState({ items: items.filter((item) => !isOutdated(item)) });
  }
}

wipeAtSignOut(closeBanner);

/** `permission` is `granted`, `denied`, `undetermined`, `unsupported`, or null until it is read. */
export const usePermissionStore = create(() => ({ permission: null, postponed: false }));
