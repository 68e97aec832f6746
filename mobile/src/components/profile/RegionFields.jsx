import { useTranslation } from 'react-i18next';

import { CURRENCY_OF_ZONE } from '../../config/currencies';
import { useFormat } from '../../hooks/useFormat';
import { useRegions } from '../../hooks/useRegions';
import { Card } from '../common/Card';
import { ChoiceField } from '../common/ChoiceField';
import { SectionTitle } from '../common/SectionTitle';
import { LookupField } from './LookupField';

const WEEK_STARTS = [6, 7, 1];

export function RegionFields({ control, currencyLocked }) {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZones = useRegions('timeZones');
  const currencies = useRegions('currencies');
  const days = WEEK_STARTS.map((value) => ({ value, label: format.weekday(value) }));
  return (
    <Card className="gap-4">
      <SectionTitle title={t('provider.region')} />
      <LookupField
        control={control}
        name="timeZone"
        label={t('provider.timeZone')}
        hint={t('provider.timeZoneHint')}
        query={timeZones}
        likely={Object.keys(CURRENCY_OF_ZONE)}
      />
      <LookupField
        control={control}
        name="currency"
        label={t('provider.currency')}
        hint={t('provider.currencyHint')}
        query={currencies}
        likely={Object.values(CURRENCY_OF_ZONE)}
        locked={currencyLocked}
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
