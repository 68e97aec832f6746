import { register } from 'node:module';

register('./hooks.js', import.meta.url);
// Fails if the file has moved, which the hook would never notice.
await import('../../server/controllers/support/transactions.js');
