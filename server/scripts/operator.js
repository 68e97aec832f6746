#!/usr/bin/env node
import { runCommandLine } from './cli/program.js';
import { moneyCommands } from './operator/money.js';
import { oversightCommands } from './operator/oversight.js';
import { vettingCommands } from './operator/vetting.js';

await runCommandLine(
  'operator',
  "The back office: vet providers and pay settlements. Sign in with a phone or e-mail from the server's OPERATORS.",
  [...vettingCommands, ...moneyCommands, ...oversightCommands],
);
