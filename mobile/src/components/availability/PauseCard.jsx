import { useTranslation } from 'react-i18next';

import { usePauseRequests } from '../../hooks/useAvailability';
import { useOnline } from '../../stores/connection';
import { Card } from '../common/Card';
import { OfflineHint } from '../common/OfflineHint';
import { SwitchRow } from '../common/SwitchRow';

export function PauseCard({ paused }) {
  const { t } = useTranslation();
  const online = useOnline();
  const pausing = usePauseRequests();
  return (
    <Card padding="tight" fill={paused ? 'amber' : 'plain'} className="gap-2">
      <SwitchRow
        label={t('availability.pause')}
        detail={t('availability.pauseHint')}
        value={pausing.isPending ? pausing.variables : paused}
        disabled={!online || pausing.isPending}
        onChange={(value) => pausing.mutate(value)}
      />
      <OfflineHint />
    </Card>
  );
}
