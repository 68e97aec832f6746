import { Device, Revocation } from '../models/Device.js';
import { Receipt } from '../models/Receipt.js';
import { SignInCode, WrongTry } from '../models/SignInCode.js';

const SHORT_LIVED = [Device, Revocation, Receipt, SignInCode, WrongTry];

/** Stands in for TTL indexes, which would follow the database's clock instead of ours. */
export async function purgeOutdated() {
  for (const model of SHORT_LIVED) await model.deleteMany({ purgeAt: { $lte: new Date() } });
}
