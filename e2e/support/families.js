import { after } from 'node:test';

import { parentWithChildren } from '../../server/test/support/index.js';
import { launchApp } from './app.js';

/** The app, until the test file ends, and three parents. Reem has two children, the others one. */
export async function launchWithFamilies() {
  const app = await launchApp();
  after(app.stop);
  const { server } = app;
  const [reem, huda, dana] = await Promise.all(
    Object.entries({ Reem: 2, Huda: 1, Dana: 1 }).map(([displayName, children]) =>
      parentWithChildren(server, children, { displayName }),
    ),
  );
  return { app, server, reem, huda, dana };
}
