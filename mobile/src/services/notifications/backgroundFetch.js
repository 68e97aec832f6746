import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { wipeAtSignOut } from '../../stores/session';

const TASK = 'fetch-notifications';
// The least that Android allows. iOS takes it as a hint.
const EVERY_MINUTES = 15;

export const defineBackgroundFetch = (fetchMissed) =>
  defineTask(TASK, () =>
    fetchMissed().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );

/** Does nothing where the system runs no background tasks, as in Expo Go. */
export const startBackgroundFetch = () =>
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });

wipeAtSignOut(() => unregisterTaskAsync(TASK));
