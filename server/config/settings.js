import dotenv from 'dotenv';

import { exitWithError } from '../utils/StartupError.js';
import { readSettings } from './readSettings.js';

// This runs while modules load, before any caller could catch its error.
function settingsOrExit() {
  const fromFile = dotenv.config({ quiet: true, processEnv: {} }).parsed;
  const fromShell = Object.entries(process.env).filter(([, value]) => value.trim());
  try {
    return readSettings({ ...fromFile, ...Object.fromEntries(fromShell) });
  } catch (error) {
    return exitWithError(error);
  }
}

export const settings = settingsOrExit();
