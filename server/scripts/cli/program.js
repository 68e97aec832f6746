import { Command, Option } from 'commander';

import { LANGUAGES } from '../../i18n/index.js';
import { exitWithError } from '../../utils/StartupError.js';
import { terminalText } from '../../utils/terminalText.js';
import { CommandError } from './CommandError.js';
import { openConnection } from './connection.js';
import { defaultSessionFile } from './session.js';
import { sharedCommands } from './sharedCommands.js';
import { typedId } from './typedValues.js';

const PAGING = {
  '--all': 'every page',
  '--limit <count>': 'rows on a page (20 by default, at most 100)',
  '--cursor <cursor>': 'where the previous page ended',
};

// JSON.stringify leaves these terminal controls and direction marks as they are.
const jsonText = (value) =>
  JSON.stringify(value, null, 2).replace(
    /[\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g,
    (mark) => `\\u${mark.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

function report(error, asJson) {
  if (error.syscall) return report(new CommandError(error.message), asJson);
  if (!(error instanceof CommandError)) return exitWithError(error);
  const { refusal, message } = error;
  const text = Object.entries(refusal.fields ?? {}).map((field) => field.join(': '));
  console.error(asJson ? jsonText({ error: refusal }) : terminalText(text.join('\n') || message));
  process.exitCode = 1;
}

const withQuotingHint = (text, write) =>
  write(
    text.includes('too many arguments') ? `${text}Put quotes around a value with spaces.\n` : text,
  );

/**
 * Runs a role's command line. A command is `{use, about, needs?, takes?, paged?, run, show}`:
 * `needs` and `takes` map required and optional flags to their help, `run(api, options, ...args)`
 * gives the result, and `show(result)` words it unless --json is asked for. An argument
 * named `…-id` must be an id.
 */
export async function runCommandLine(role, description, commands) {
  const program = new Command(`childcare-${role}`)
    .description(description)
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({ outputError: withQuotingHint })
    .addOption(
      new Option('--server <url>', 'the last one signed in to, or http://127.0.0.1:4000').env(
        'CHILDCARE_SERVER',
      ),
    )
    .addOption(
      new Option('--session <file>', 'where the sign-in is kept')
        .env(`CHILDCARE_${role.toUpperCase()}_SESSION`)
        .default(defaultSessionFile(role)),
    )
    .addOption(
      new Option('--language <code>', "of the server's messages").choices(LANGUAGES).default('en'),
    )
    .option('--idempotency-key <key>', 'repeating a creation with one key makes it once')
    .option('--json', "print the API's reply");

  for (const { use, about, needs, takes, paged, run, show } of [...sharedCommands, ...commands]) {
    const command = program.command(use).description(about);
    for (const argument of command.registeredArguments) {
      if (argument.name().endsWith('-id')) argument.argParser(typedId);
    }
    for (const option of Object.entries({ ...needs })) command.requiredOption(...option);
    for (const option of Object.entries({ ...takes, ...(paged && PAGING) })) {
      command.option(...option);
    }
    command.action(async () => {
      const api = await openConnection(role, program.opts());
      const result = await run(api, command.opts(), ...command.processedArgs);
      console.log(program.opts().json ? jsonText(result) : show(result));
    });
  }

  // A reader such as `head` may leave before the output ends.
  process.stdout.on('error', () => process.exit());
  await program.parseAsync().catch((error) => report(error, program.opts().json));
}
