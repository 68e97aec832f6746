import { alertSettingsOf, quietUntil, wantsKind } from '#rules/alerts';
import { settings } from '../../config/settings.js';
import { AWAITING_TEXT, Notification } from '../../models/Notification.js';
import { Provider } from '../../models/Provider.js';
import { sweepProviders } from '../support/sweeps.js';
import { queueText } from '../texts/queueText.js';
import { TEXT_AFTER } from './notify.js';
import { outcomeOf } from './present.js';

export const UNSEEN = 'unseen';

const needsText = (provider, notification) =>
  alertSettingsOf(provider).fallback &&
  wantsKind(provider, notification) &&
  notification.seq > provider.inbox.seenSeq &&
  !notification.read &&
  !outcomeOf(notification);

async function queueOneText(unit, provider) {
  const own = { recipientId: provider._id, textDueAt: { $lte: new Date(+unit.now + TEXT_AFTER) } };
  // The rest of a burst goes with its first, rather than in texts of their own moments later.
  const burst = await Notification.find(own).hint(AWAITING_TEXT).session(unit.session).lean();
  if (!burst.some(({ textDueAt }) => textDueAt <= unit.now)) return;

  const ids = [];
  for (const notification of burst) {
    const { _id } = notification;
    const needed = needsText(provider, notification);
    const later = needed && quietUntil(provider, notification, unit.now);
    const change = later
      ? { $set: { textDueAt: new Date(later) } }
      : { $unset: { textDueAt: true } };
    unit.update(Notification, { _id }, change);
    if (needed && !later) ids.push(_id);
  }
  if (ids.length > 0) queueText(unit, provider._id, { textKey: UNSEEN, params: { ids } });
}

/** Hands unseen requests and cancellations to the text queue, once, or waits out quiet hours. */
export const queueFallbackTexts = () =>
  sweepProviders(Notification, { textDueAt: { $lte: new Date() } }, queueOneText, 'recipientId');

/**
 * What to say about those notifications that are still unseen at the moment of sending, or null.
 * It names nobody: a parent's name is free text, and often holds a child's.
 */
export async function composeFallbackText({ accountId, params: { ids } }) {
  const [provider, notifications] = await Promise.all([
    Provider.findOne({ _id: accountId, status: { $ne: 'deleted' } }, 'alerts inbox').lean(),
    Notification.find({ _id: ids }).lean(),
  ]);
  const unseen = notifications.filter((each) => provider && needsText(provider, each));
  if (unseen.length === 0) return null;

  const requests = unseen.filter(({ kind }) => kind === 'request');
  const urgency = ({ params }) => params.expiresAt ?? params.start;
  const [first] = (requests.length > 0 ? requests : unseen).sort((a, b) => urgency(a) - urgency(b));
  const { start, expiresAt, timeZone } = first.params;
  const cancelled = unseen.length - requests.length;
  const about = !cancelled ? 'requests' : requests.length > 0 ? 'both' : 'cancellations';
  return {
    textKey: `unseen_${about}${unseen.length === 1 ? '_single' : ''}`,
    params: {
      start,
      expiresAt,
      timeZone,
      requests: requests.length,
      cancelled,
      link: `${settings.publicUrl}/app/bookings/${first.refId}`,
    },
  };
}
