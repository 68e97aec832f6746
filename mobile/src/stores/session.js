import { create } from 'zustand';

import { randomId } from '../utils/randomId';
import { tokenVault } from './tokenVault';

/** `session` is `{id, accessToken, refreshToken}`, or null. Its id lasts for one sign-in. */
export const useSessionStore = create(() => ({ session: null }));

export const currentSession = () => useSessionStore.getState().session;

const wipes = new Set();

/** Registers something that must not outlive the sign-in: a cache, a queue, a reminder. */
export function wipeAtSignOut(wipe) {
  wipes.add(wipe);
}

async function adopt(session) {
  const previous = currentSession();
  if (previous && previous.id !== session?.id) {
    useSessionStore.setState({ session: null });
    await Promise.allSettled([...wipes].map(async (wipe) => wipe()));
  }
  useSessionStore.setState({ session });
}

/** Takes over whatever sign-in is stored: at start-up, and after another tab changed it. */
export async function resumeSession() {
  await adopt(await tokenVault.read());
}

export async function keepTokens({ accessToken, refreshToken }, id = randomId()) {
  const session = { id, accessToken, refreshToken };
  await tokenVault.write(session);
  await adopt(session);
}

export async function endSession() {
  await Promise.all([adopt(null), tokenVault.clear()]);
}

tokenVault.onOutsideChange(resumeSession);
