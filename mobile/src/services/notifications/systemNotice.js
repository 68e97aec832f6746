import { i18n } from '../../i18n/i18n';

/** What travels with a system notification, and comes back with its tap. */
export const tapDataOf = ({ id, seq, kind, refId, textKey }) => ({ id, seq, kind, refId, textKey });

/** A notice about one waiting request can be answered from its buttons. */
export const isAnswerable = ({ kind, refId }) => kind === 'request' && Boolean(refId);

export const answerButtons = () =>
  ['accept', 'reject'].map((action) => ({ action, title: i18n.t(`bookings.action.${action}`) }));
