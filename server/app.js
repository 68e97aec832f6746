import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import pinoHttp from 'pino-http';

import { settings } from './config/settings.js';
import { greetCaller } from './middleware/callers.js';
import { refuseUnknownPath, sendFailure } from './middleware/errors.js';
import { webApp } from './middleware/webApp.js';
import { ROUTES } from './routes/index.js';
import { mountRoutes } from './routes/mountRoutes.js';
import { log } from './utils/log.js';

const LOCAL_SOURCES = ["'self'", 'blob:', 'data:'];

// TLS ends at the operator's proxy; on a LAN the app is served over plain HTTP.
const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // The web app decodes an iPhone's photos with WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      imgSrc: LOCAL_SOURCES,
      mediaSrc: LOCAL_SOURCES,
      connectSrc: LOCAL_SOURCES,
      upgradeInsecureRequests: null,
    },
  },
  crossOriginResourcePolicy: { policy: 'cross-origin' },
});

// Headers, queries and bodies can hold tokens and personal data, so none is logged.
const callLog = pinoHttp({
  logger: log,
  useLevel: 'debug',
  serializers: {
    req: ({ method, url }) => ({ method, path: url.split('?')[0] }),
    res: ({ statusCode }) => ({ statusCode }),
  },
});

export function createApp() {
  const app = express().set('etag', false).set('trust proxy', settings.trustProxy);
  if (log.isLevelEnabled('debug')) app.use(callLog);
  // Any origin may call: a bearer token, unlike a cookie, is never sent on another site's behalf.
  const anyOrigin = cors({ exposedHeaders: ['X-Server-Time', 'Retry-After'], maxAge: 7200 });
  app.use(securityHeaders, anyOrigin, greetCaller, mountRoutes(ROUTES));
  app.get('/', (req, res) => res.redirect('/app/'));
  return app.use('/app', webApp).use(refuseUnknownPath, sendFailure);
}
