import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { keepOfflineCopy } from '../api/offlineCopy';
import { useSessionStore } from '../stores/session';
import { profileQuery } from './useProfile';

/** Whether the lists that this sign-in stored earlier have been loaded. */
function useOfflineCopy(sessionId) {
  const [loadedFor, setLoadedFor] = useState(null);
  useEffect(() => {
    if (!sessionId) return undefined;
    const keeping = keepOfflineCopy(sessionId);
    keeping.then(() => setLoadedFor(sessionId));
    return () => keeping.then((stop) => stop());
  }, [sessionId]);
  return loadedFor === sessionId;
}

/** Which screens the user gets: `signedOut`, `starting`, `onboarding` or `signedIn`. */
export function useStage() {
  const sessionId = useSessionStore((state) => state.session?.id);
  const restored = useOfflineCopy(sessionId);
  const { data: onboarded } = useQuery({ ...profileQuery, enabled: restored, select: Boolean });

  if (!sessionId) return 'signedOut';
  if (!restored || onboarded === undefined) return 'starting';
  return onboarded ? 'signedIn' : 'onboarding';
}
