import { monthOfDate } from '@childcare/rules/periods';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePeriod } from '../../hooks/usePeriod';
import { useStatement } from '../../hooks/useStatement';
import { useOnline } from '../../stores/connection';
import { Button } from '../common/Button';
import { ErrorNote } from '../common/ErrorNote';
import { IconButton } from '../common/IconButton';
import { OfflineHint } from '../common/OfflineHint';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { PeriodStepper } from './PeriodStepper';

const KINDS = {
  pdf: { icon: 'printer-outline', variant: 'primary' },
  csv: { icon: 'file-table-outline', variant: 'secondary' },
};

function StatementSheet({ date, onClose }) {
  const { t } = useTranslation();
  const online = useOnline();
  const shown = usePeriod('month', date);
  const sharing = useStatement(monthOfDate(shown.from));
  const footer = (
    <>
      <ErrorNote error={sharing.error} />
      <OfflineHint />
      {Object.entries(KINDS).map(([kind, look]) => (
        <Button
          key={kind}
          label={t(`statement.${kind}`)}
          busy={sharing.isPending && sharing.variables === kind}
          disabled={!online}
          onPress={() => sharing.mutate(kind)}
          {...look}
        />
      ))}
    </>
  );
  return (
    <Sheet title={t('statement.title')} footer={footer} onClose={onClose}>
      <PeriodStepper shown={shown} />
      <Text color="muted">{t('statement.about')}</Text>
    </Sheet>
  );
}

/** Opens on the month of `date`, or on this month. */
export function StatementButton({ date }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="file-download-outline"
        label={t('statement.title')}
        onPress={() => setOpen(true)}
      />
      {open && <StatementSheet date={date} onClose={() => setOpen(false)} />}
    </>
  );
}
