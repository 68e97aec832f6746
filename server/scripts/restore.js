#!/usr/bin/env node
import { program } from 'commander';

import { exitWithError } from '../utils/StartupError.js';
import { withDatabase } from './backup/database.js';
import { checkBackup, loadBackup } from './backup/load.js';

await program
  .name('childcare-restore')
  .description("Fills an empty database from a backup. Uses the server's settings.")
  .argument('<file>', 'a backup made by childcare-backup')
  .option('--lost-bank-key', 'restore although the stored IBANs cannot be read any more')
  .action(async (file, { lostBankKey }) => {
    const { settings } = await import('../config/settings.js');
    const { takenAt } = await checkBackup(file, { bankKey: settings.bankKey, lostBankKey });
    const count = await withDatabase(settings, (client) => loadBackup(client, file));
    console.log(`Restored ${count} records, as they were at ${takenAt.toISOString()}.`);
  })
  .parseAsync()
  .catch(exitWithError);
