import { SECOND } from '@childcare/rules/durations';
import { useState } from 'react';

import { requestCode, verifyCode } from '../api/auth';
import { serverNow } from '../stores/clock';
import { keepTokens } from '../stores/session';

/** The two steps of signing in. `sent` is `{target, resendAt}` once a code is on its way. */
export function useSignIn() {
  const [sent, setSent] = useState(null);
  const [editing, setEditing] = useState(true);

  async function sendCode(target) {
    // Coming back to the same phone within the minute, the code already sent is still the one.
    if (sent?.target !== target || serverNow() >= sent.resendAt) {
      const { resendAfterSeconds } = await requestCode(target);
      setSent({ target, resendAt: serverNow() + resendAfterSeconds * SECOND });
    }
    setEditing(false);
  }

  return {
    sent,
    editing,
    sendCode,
    edit: () => setEditing(true),
    signIn: async (code) => keepTokens(await verifyCode(sent.target, code)),
  };
}
