#!/usr/bin/env node
import { runCommandLine } from './cli/program.js';
import { bookingCommands } from './parent/bookings.js';
import { familyCommands } from './parent/family.js';
import { inboxCommands } from './parent/inbox.js';

await runCommandLine(
  'parent',
  'Act as a parent through the API. Start with sign-in, profile and add-child, then book.',
  [...familyCommands, ...bookingCommands, ...inboxCommands],
);
