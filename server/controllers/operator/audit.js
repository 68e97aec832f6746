import { Account } from '../../models/Account.js';
import { AuditEntry } from '../../models/AuditEntry.js';
import { presentPage, readPage, withId } from '../support/paging.js';

/** Every operator call carries this, so nothing is changed or shown unless it is logged. */
export const auditRider =
  (action, { id, providerId, cursor, limit, ...input }) =>
  (unit) =>
    unit.insert(AuditEntry, {
      operatorId: unit.actor.id,
      action,
      recordId: id ?? providerId,
      input,
      createdAt: unit.now,
    });

export async function listAuditEntries(actor, query) {
  const page = await readPage(AuditEntry, {}, query, { by: 'createdAt' });
  const operators = await Account.find({ _id: page.rows.map((row) => row.operatorId) }).lean();
  const targets = new Map(operators.map(({ _id, target }) => [_id, target]));
  return presentPage(page, (row) => ({ ...withId(row), operator: targets.get(row.operatorId) }));
}
