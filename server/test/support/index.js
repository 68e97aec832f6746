export * from './client.js';
export * from './clock.js';
export * from './eventually.js';
export * from './files.js';
export * from './fixtures.js';
export * from './http.js';
export * from './server.js';
export * from './socket.js';
