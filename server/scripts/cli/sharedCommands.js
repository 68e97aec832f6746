import { writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';

import { CommandError } from './CommandError.js';
import { path } from './connection.js';

const verify = (api, target, code) =>
  api.postSignedOut('/auth/otp/verify', { target, code, role: api.role });

/** Asks until a code is right, or resolves to nothing when the input ends. */
async function verifyTypedCode(api, target) {
  const prompt = createInterface({
    input: process.stdin,
    output: process.stderr,
    prompt: 'Code: ',
  });
  prompt.prompt();
  try {
    for await (const code of prompt) {
      try {
        return await verify(api, target, code);
      } catch (error) {
        if (!process.stdin.isTTY || !error.refusal?.fields) throw error;
        console.error(error.refusal.fields.code ?? error.message);
        prompt.prompt();
      }
    }
  } finally {
    prompt.close();
  }
}

async function signIn(api, { code, sendOnly }, words) {
  const target = words.join(' ');
  let tokens;
  if (code) {
    tokens = await verify(api, target, code);
  } else {
    const channel = target.includes('@') ? 'email' : 'phone';
    await api.postSignedOut('/auth/otp/request', { [channel]: target, role: api.role });
    const who = api.role === 'operator' ? ", if it is among the server's OPERATORS" : '';
    console.error(`A code is on its way${who}. A server without a gateway prints it instead.`);
    tokens = sendOnly ? undefined : await verifyTypedCode(api, target);
  }
  if (tokens) await api.keep(tokens);
  return { signedIn: Boolean(tokens), accountId: tokens?.accountId, isNew: tokens?.isNew };
}

export const sharedCommands = [
  {
    use: 'sign-in <phone-or-email...>',
    about: 'Get a one-time code and type it in',
    takes: {
      '--send-only': 'step one for scripts: send the code and stop',
      '--code <code>': 'step two for scripts: finish with this code',
    },
    run: signIn,
    show: ({ signedIn }) => (signedIn ? 'Signed in.' : 'To finish, repeat this with --code CODE.'),
  },
  {
    use: 'sign-out',
    about: 'End this sign-in',
    run: (api) => api.signOut().then(() => ({ signedIn: false })),
    show: () => 'Signed out.',
  },
  {
    use: 'download <media-url> [file]',
    about: 'Save a certificate, photo or video, given its /media/... address',
    async run(api, options, url, name) {
      const id = url.match(/([\da-f]{24})$/)?.[1];
      if (!id) throw new CommandError('Give the address of a file, such as /media/ID.');
      const blob = await api.get(path`/media/${id}`);
      const file = name ?? `${id}.${blob.type.match(/\/(\w+)/)[1]}`;
      await writeFile(file, blob.stream(), { flag: 'wx', mode: 0o600 });
      return { file, type: blob.type, bytes: blob.size };
    },
    show: ({ file, bytes }) => `Saved ${file} (${bytes} bytes).`,
  },
];
