import { KINDS } from '../../config/notificationKinds';
import { i18n } from '../../i18n/i18n';

/** One notice that stands for `items`: the only one, or a count of each kind, the urgent first. */
export function summarise(items, missed) {
  if (items.length === 1) return items[0];

  const counts = Object.keys(KINDS)
    .map((kind) => ({ kind, count: items.filter((item) => item.kind === kind).length }))
    .filter(({ count }) => count > 0);
  const lines = counts.map(({ kind, count }) => i18n.t(`notifications.counts.${kind}`, { count }));
  const oneKind = counts.length === 1;
  const newest = items.at(-1);
  const heading = missed
    ? i18n.t('notifications.whileAway')
    : i18n.t('notifications.counts.any', { count: items.length });

  return {
    kind: oneKind ? newest.kind : undefined,
    refId: oneKind && items.every(({ refId }) => refId === newest.refId) ? newest.refId : undefined,
    title: oneKind && !missed ? lines[0] : heading,
    body:
      oneKind && !missed
        ? i18n.t('notifications.latest', { title: newest.title })
        : lines.join(i18n.t('format.comma')),
    expiresAt: items.map(({ expiresAt }) => expiresAt).sort()[0],
  };
}
