import { revokeDevice } from '../api/auth';
import { currentSession, endSession } from '../stores/session';

/** Works offline too: the phone forgets the tokens whether or not the server hears of it. */
export async function signOut() {
  const { refreshToken } = currentSession();
  await Promise.all([endSession(), revokeDevice(refreshToken).catch(() => {})]);
}
