import { chromium } from 'playwright-core';

import { findChromium } from '../../scripts/lib/chromium.js';

export const launchBrowser = async () =>
  chromium.launch({
    executablePath: await findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      // Chromium's own services stay off the network too.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
