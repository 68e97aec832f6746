import { nextWeekday } from '@childcare/rules/hours';
import { weekdayForm } from '@childcare/rules/inputs/hoursForms';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useInputForm } from '../../hooks/useInputForm';
import { replacingWeekdays, rowsOfWeekday, weekFrom } from '../../utils/hours';
import { ChoiceField } from '../common/ChoiceField';
import { HoursSheet } from './HoursSheet';
import { RangeRows } from './RangeRows';

export function WeekdaySheet({ hours, weekday, weekStartsOn, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useInputForm(weekdayForm, {
    rows: rowsOfWeekday(hours.rules, weekday),
    copyTo: [],
  });

  return (
    <HoursSheet
      title={format.weekday(weekday)}
      subtitle={t('availability.everyWeek')}
      form={form}
      editOf={({ rows, copyTo }) => replacingWeekdays([weekday, ...copyTo], rows)}
      {...sheet}
    >
      <RangeRows
        control={form.control}
        nextDay={format.weekday(nextWeekday(weekday))}
        emptyText={t('availability.dayOff')}
      />
      <ChoiceField
        multiple
        control={form.control}
        name="copyTo"
        label={t('availability.copyTo')}
        hint={t('availability.copyHint')}
        options={weekFrom(weekStartsOn)
          .filter((other) => other !== weekday)
          .map((value) => ({ value, label: format.weekday(value, 'shortWeekday') }))}
      />
    </HoursSheet>
  );
}
