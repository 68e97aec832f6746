import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/useProfile';
import { cautionsOf } from '../../utils/bookings';
import { joinFacts } from '../../utils/joinFacts';
import { IconLine } from '../common/IconLine';

/** Whether a request fits, at a glance: yes, yes with a catch, or why not. */
export function VerdictLine({ acceptance }) {
  const { t } = useTranslation();
  const { data: provider } = useProfile();
  if (!acceptance.ok) {
    return <IconLine variant="label" icon="close-circle" color="red" text={acceptance.message} />;
  }

  const { wouldBlock, gapMinutes, peakChildren } = acceptance;
  const counts = { children: peakChildren, blocks: wouldBlock.length, gap: gapMinutes };
  const cautions = cautionsOf(acceptance);
  const mentioned = new Set(provider.type === 'centre' ? [...cautions, 'children'] : cautions);
  const text = joinFacts(
    t(cautions.length > 0 ? 'bookings.verdict.fitsBut' : 'bookings.verdict.fits'),
    ...[...mentioned].map((fact) =>
      t(`bookings.verdict.${fact}`, { count: counts[fact], capacity: provider.capacity }),
    ),
  );
  const look =
    cautions.length > 0
      ? { icon: 'alert-circle', color: 'amber' }
      : { icon: 'check-circle', color: 'green' };
  return <IconLine variant="label" text={text} {...look} />;
}
