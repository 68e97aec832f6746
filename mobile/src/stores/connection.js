import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

import { SERVER_URL } from '../config/server';

/** `online`: our server answers. `live`: the socket is connected. */
export const useConnectionStore = create(() => ({ online: true, live: false }));

export const useOnline = () => useConnectionStore((state) => state.online);

export function watchConnection() {
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 2000,
    reachabilityRequestTimeout: 10_000,
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });
  NetInfo.addEventListener(({ isInternetReachable }) => {
    // Null means that a probe is under way, and the last answer stands.
    if (typeof isInternetReachable === 'boolean') {
      useConnectionStore.setState({ online: isInternetReachable });
    }
  });
}

/** Probes at once when a call or the socket has just contradicted what we believe. */
export function noteReachable(reached) {
  if (reached !== useConnectionStore.getState().online) NetInfo.refresh();
}
