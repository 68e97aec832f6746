import { nextWeekday, rangesOfWeekday, withWeekdayHours } from '@childcare/rules/hours';
import { weekdayForm } from '@childcare/rules/inputs/hoursForms';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useInputForm } from '../../hooks/useInputForm';
import { weekFrom } from '../../utils/hours';
import { ChoiceField } from '../common/ChoiceField';
import { HoursSheet } from './HoursSheet';
import { RangeRows } from './RangeRows';

export function WeekdaySheet({ hours, weekday, weekStartsOn, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useInputForm(weekdayForm, {
    rows: rangesOfWeekday(hours.rules, weekday),
    copyTo: [],
  });
  const editOf =
    ({ rows, copyTo }) =>
    ({ rules }) => ({ rules: withWeekdayHours(rules, [weekday, ...copyTo], rows) });

  return (
    <HoursSheet
      title={format.weekday(weekday)}
      subtitle={t('availability.everyWeek')}
      form={form}
      editOf={editOf}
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
