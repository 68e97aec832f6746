import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

import { SERVER_URL } from '../config/server';

const PATIENCE_MS = 10_000;
const RECHECK_MS = { online: 60_000, offline: 2000 };

/** `online`: our server answers. `live`: the socket is connected. */
export const useConnectionStore = create(() => ({ online: true, live: false }));

export const useOnline = () => useConnectionStore((state) => state.online);

let stopProbing = () => {};

/** Asks the server's `/health` now, and again and again until it is called anew. */
async function probe() {
  stopProbing();
  const call = new AbortController();
  let timer = setTimeout(() => call.abort(), PATIENCE_MS);
  let replaced = false;
  stopProbing = () => {
    replaced = true;
    clearTimeout(timer);
    call.abort();
  };

  const options = { method: 'HEAD', cache: 'no-store', signal: call.signal };
  const online = await fetch(`${SERVER_URL}/health`, options).then(
    ({ ok }) => ok,
    () => false,
  );
  if (replaced) return;
  clearTimeout(timer);
  timer = setTimeout(probe, online ? RECHECK_MS.online : RECHECK_MS.offline);
  useConnectionStore.setState({ online });
}

// NetInfo only says when to ask. On Android its own verdict is always the system's, which tells
// whether Google answers, whatever it has been told to probe.
export function watchConnection() {
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });
  NetInfo.addEventListener(probe);
}

/** Probes at once when a call or the socket has just contradicted what we believe. */
export function noteReachable(reached) {
  if (reached !== useConnectionStore.getState().online) NetInfo.refresh();
}
