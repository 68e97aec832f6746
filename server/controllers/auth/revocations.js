import { valuesOf } from '../../database/valuesOf.js';
import { Device, Revocation } from '../../models/Device.js';
import { TOKEN_LIFE } from './tokens.js';

export const DEVICES_REVOKED = 'devices:revoked';

// Each process mirrors the revocations, so that checking a token needs no query.
const revokedUntil = new Map();

export const isRevoked = (deviceId) => revokedUntil.has(deviceId);

export function rememberRevoked(deviceIds) {
  const now = Date.now();
  for (const [deviceId, until] of revokedUntil) {
    if (until > now) break;
    revokedUntil.delete(deviceId);
  }
  for (const deviceId of deviceIds) revokedUntil.set(deviceId, now + TOKEN_LIFE.access);
}

export async function loadRevocations() {
  rememberRevoked(await valuesOf(Revocation, '_id', { purgeAt: { $gt: new Date() } }));
}

/** Ends the sign-ins that match. Pass the result to `rememberRevoked` once the unit commits. */
export async function revokeDevices(unit, filter) {
  const deviceIds = await valuesOf(Device, '_id', filter, unit.session);
  if (deviceIds.length === 0) return deviceIds;

  const purgeAt = new Date(+unit.now + TOKEN_LIFE.access);
  unit.remove(Device, { _id: { $in: deviceIds } });
  for (const _id of deviceIds) unit.insert(Revocation, { _id, purgeAt });
  unit.emit(filter.accountId, DEVICES_REVOKED, { deviceIds });
  return deviceIds;
}
