import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

import { TABS } from '../config/tabs';

export const navigationRef = createNavigationContainerRef();

let waiting = null;

/** Opens the screen that `openScreen` was asked for, if the signed-in screens exist by now. */
export function openWaitingScreen() {
  if (!waiting || !navigationRef.isReady()) return;
  if (!navigationRef.getRootState().routeNames.includes('Tabs')) return;
  const { name, params } = waiting;
  waiting = null;
  const inFront = navigationRef.getCurrentRoute();
  // Navigating would swap the record under whatever is being typed or decided about it.
  const showsAnother = inFront.name === name && inFront.params?.id !== params?.id;
  if (name in TABS) navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
  else if (showsAnother) navigationRef.dispatch(StackActions.push(name, params));
  else navigationRef.navigate(name, params);
}

/** Opens any screen or tab from anywhere. Before start-up or sign-in is done, it waits for it. */
export function openScreen(name, params) {
  waiting = { name, params };
  openWaitingScreen();
}
