import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { watchConnection } from '../stores/connection';
import { resumeSession } from '../stores/session';
import { keepAppShell } from './appShell';
import { restoreLanguage } from './language';

/** What has to be known before the first screen. A part that fails leaves its default in place. */
export function startUp() {
  watchConnection();
  keepAppShell().catch(() => {});
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  return Promise.allSettled([restoreLanguage(), resumeSession()]);
}
