export * from '../../server/test/support/index.js';
export * from './app.js';
export { screenshot } from './page.js';
export * from './signIn.js';
export * from './files.js';
export * from './bookings.js';
export * from './alerts.js';
export * from './scripts.js';
export * from './families.js';
