import { OutgoingText } from '../../models/OutgoingText.js';

/**
 * Sends `texts.<textKey>.subject` and `.body`, filled with `params`, to the account's own phone or
 * e-mail once the unit has committed.
 */
export function queueText(unit, accountId, { textKey, params = {} }) {
  const { now } = unit;
  unit.insert(OutgoingText, {
    accountId,
    textKey,
    params,
    attempts: 0,
    dueAt: now,
    createdAt: now,
  });
}
