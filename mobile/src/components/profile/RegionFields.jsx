import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { Card } from '../common/Card';
import { ChoiceField } from '../common/ChoiceField';
import { SectionTitle } from '../common/SectionTitle';
import { TextField } from '../common/TextField';

const WEEK_STARTS = [6, 7, 1];

export function RegionFields({ control, currencyLocked }) {
  const { t } = useTranslation();
  const format = useFormat();
  const days = WEEK_STARTS.map((value) => ({ value, label: format.weekday(value) }));
  return (
    <Card className="gap-4">
      <SectionTitle title={t('provider.region')} />
      <TextField
        ltr
        control={control}
        name="timeZone"
        label={t('provider.timeZone')}
        hint={t('provider.timeZoneHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        ltr
        control={control}
        name="currency"
        readOnly={currencyLocked}
        label={t('provider.currency')}
        hint={t('provider.currencyHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChoiceField
        control={control}
        name="weekStartsOn"
        layout="fill"
        label={t('provider.weekStartsOn')}
        options={days}
      />
    </Card>
  );
}
