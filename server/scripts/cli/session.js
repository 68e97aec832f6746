import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import envPaths from 'env-paths';

export const defaultSessionFile = (role) =>
  join(envPaths('childcare-provider-booking', { suffix: '' }).config, `${role}.json`);

/** `{server, role, accessToken?, refreshToken?}`, or nothing if the file is missing or damaged. */
export const readSession = (file) =>
  readFile(file, 'utf8')
    .then(JSON.parse)
    .catch(() => undefined);

export async function writeSession(file, session) {
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const draft = `${file}.${randomUUID()}`;
  await writeFile(draft, JSON.stringify(session), { mode: 0o600 });
  await rename(draft, file);
}

export const forgetSession = (file) => rm(file, { force: true });
