import { pingDatabase } from '../database/connection.js';

export async function checkHealth() {
  await pingDatabase();
  return { ok: true };
}
