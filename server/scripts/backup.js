#!/usr/bin/env node
import { existsSync } from 'node:fs';

import { program } from 'commander';

import { exitWithError, StartupError } from '../utils/StartupError.js';
import { withDatabase } from './backup/database.js';
import { saveBackup } from './backup/save.js';

await program
  .name('childcare-backup')
  .description(
    "Saves the database, media included, as it is at one instant. The server may be running or stopped. Uses the server's settings.",
  )
  .argument('<file>', 'the backup to create')
  .action(async (file) => {
    if (existsSync(file)) throw new StartupError(`${file} already exists: choose another name.`);
    const { settings } = await import('../config/settings.js');
    const count = await withDatabase(settings, (client) => saveBackup(client, file, settings));
    console.log(`Saved ${count} records to ${file}.`);
    console.log('Restoring it needs the bank key (BANK_KEY, or bank-key in the data folder).');
  })
  .parseAsync()
  .catch(exitWithError);
