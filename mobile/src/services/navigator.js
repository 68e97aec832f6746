import { createNavigationContainerRef } from '@react-navigation/native';

import { TABS } from '../config/tabs';

export const navigationRef = createNavigationContainerRef();

let waiting = null;

/** Opens the screen that `openScreen` was asked for, if the signed-in screens exist by now. */
export function openWaitingScreen() {
  if (!waiting || !navigationRef.isReady()) return;
  if (!navigationRef.getRootState().routeNames.includes('Tabs')) return;
  const { name, params } = waiting;
  waiting = null;
  if (name in TABS) navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
  else navigationRef.navigate(name, params);
}

/** Opens any screen or tab from anywhere. Before start-up or sign-in is done, it waits for it. */
export function openScreen(name, params) {
  waiting = { name, params };
  openWaitingScreen();
}
