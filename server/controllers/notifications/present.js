import { fillTemplate } from '../../i18n/templates.js';

/** What became of a request: null while it waits. It is expired on time, swept or not. */
export const outcomeOf = ({ outcome, params }) =>
  outcome ?? (params.expiresAt <= Date.now() ? 'expired' : null);

/** The `title` and `body` of a notice. A part of the body that comes out empty is left off. */
export function wordNotice({ textKey, params = {} }, language) {
  const { reasonCode } = params;
  const values = {
    ...params,
    ...(reasonCode && { reason: fillTemplate(language, `reasons.${reasonCode}`, params) }),
    ...(params.name === '' && { name: fillTemplate(language, 'formerProvider', params) }),
  };
  return {
    title: fillTemplate(language, `notices.${textKey}.title`, values),
    body: fillTemplate(language, `notices.${textKey}.body`, values).replace(/ (· )?$/, ''),
  };
}

/** A stored notification, worded for its reader. */
export function presentNotification(notification, { role, language, deviceId }) {
  const { _id, recipientId, seq, kind, refId, textKey, params, read, createdAt } = notification;
  return {
    id: _id,
    [`${role}Id`]: recipientId,
    seq,
    kind,
    refId,
    textKey,
    ...wordNotice(notification, language),
    read,
    alert: notification.alert,
    causedHere: notification.deviceId === deviceId,
    ...(kind === 'request' && { expiresAt: params.expiresAt, outcome: outcomeOf(notification) }),
    createdAt,
  };
}
