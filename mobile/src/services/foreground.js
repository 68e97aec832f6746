import { AppState } from 'react-native';

/** Also while iOS lays a system panel over the app, which it calls `inactive`. */
export const isInForeground = () => AppState.currentState !== 'background';

/** Listens until the returned function is called. */
export function onForeground(handler) {
  const listener = AppState.addEventListener('change', (state) => state === 'active' && handler());
  return () => listener.remove();
}
