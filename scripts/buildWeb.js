import { exitWithError } from '../server/utils/StartupError.js';
import { buildWeb } from './lib/expo.js';

await buildWeb().catch(exitWithError);
