#!/usr/bin/env node
import { program } from 'commander';

program
  .name('childcare-server')
  .description(
    'Runs the server and its web app. Settings come from the environment or ./.env; data is kept in ./.data unless DATA_DIR or MONGO_URL is set.',
  )
  .parse();

await import('../index.js');
