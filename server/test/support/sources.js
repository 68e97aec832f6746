import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { glob } from 'tinyglobby';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

/** The distinct first groups of `pattern` in the server's and the rules' code, sorted. */
async function findInSources(pattern) {
  const options = { cwd: ROOT, absolute: true, ignore: ['**/test/**', '**/node_modules/**'] };
  const files = await glob('{server,rules}/**/*.js', options);
  const code = (await Promise.all(files.map((file) => readFile(file, 'utf8')))).join('\n');
  return [...new Set([...code.matchAll(pattern)].map(([, found]) => found))].sort();
}

export const thrownCodes = () =>
  findInSources(/\b(?:(?:field)?Refusal\([^,()]+,|refusal\(|tooSoon\()\s*'(\w+)'/g);

export const reportedProblems = () =>
  findInSources(/\b(?:problem\(|problem:|report\(context, \[.*?\],)\s*'(\w+)'/g);
