import { fileURLToPath } from 'node:url';

import compression from 'compression';
import express from 'express';

const root = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

// Expo names everything under these two folders by its content.
const FINGERPRINTED = /^\/(_expo|assets)\//;

/** The web build. Any other path under it is a deep link, and gets the page. */
export const webApp = express
  .Router()
  .use(compression(), (req, res, next) => {
    const forever = 'public, max-age=31536000, immutable';
    res.set('Cache-Control', FINGERPRINTED.test(req.path) ? forever : 'no-cache');
    next();
  })
  .use(express.static(root))
  .get('/{*link}', (req, res, next) => {
    res.set('Cache-Control', 'no-cache');
    if (FINGERPRINTED.test(req.path)) return next();
    res.sendFile('index.html', { root }, (error) => error && next());
  });
