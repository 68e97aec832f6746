import { datesForm } from '@childcare/rules/inputs/hoursForms';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEditHours } from '../../hooks/useAvailability';
import { useInputForm } from '../../hooks/useInputForm';
import { useLargeText } from '../../hooks/useLargeText';
import { useOnline } from '../../stores/connection';
import { replacingSpan, USUAL_HOURS } from '../../utils/hours';
import { Button } from '../common/Button';
import { ChoicePills } from '../common/ChoicePills';
import { DateField } from '../common/DateField';
import { ErrorNote } from '../common/ErrorNote';
import { HoursSheet } from './HoursSheet';
import { RangeRows } from './RangeRows';

function SpanFields({ control, today }) {
  const { t } = useTranslation();
  const first = useController({ control, name: 'first' });
  const last = useController({ control, name: 'last' });
  const width = useLargeText() ? 'w-full' : 'min-w-40 flex-1';

  // One date stays one date, and a span never ends before it starts.
  function moveFirst(date) {
    const follows = last.field.value === first.field.value || last.field.value < date;
    first.field.onChange(date);
    if (follows) last.field.onChange(date);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <DateField
        className={width}
        label={t('availability.firstDate')}
        min={today}
        value={first.field.value}
        error={first.fieldState.error?.message}
        onChange={moveFirst}
      />
      <DateField
        className={width}
        label={t('availability.lastDate')}
        min={first.field.value}
        value={last.field.value}
        error={last.fieldState.error?.message}
        onChange={last.field.onChange}
      />
    </View>
  );
}

function RemoveButton({ span, onRemoved }) {
  const { t } = useTranslation();
  const online = useOnline();
  const removal = useEditHours();
  return (
    <>
      <ErrorNote error={removal.error} />
      <Button
        compact
        variant="dangerSoft"
        icon="trash-can-outline"
        label={t('availability.removeException')}
        busy={removal.isPending}
        disabled={!online}
        onPress={() => removal.mutate(replacingSpan(span), { onSuccess: onRemoved })}
      />
    </>
  );
}

/** Adds an exception for a date or a span of dates, or edits the existing `span`. */
export function DatesSheet({ hours: { today }, span, ...sheet }) {
  const { t } = useTranslation();
  const { first = today, last = today, ranges = [] } = span ?? {};
  const form = useInputForm(datesForm(today), { first, last, rows: ranges });
  const { field: rows } = useController({ control: form.control, name: 'rows' });
  const closed = rows.value.length === 0;

  return (
    <HoursSheet
      title={t(span ? 'availability.editException' : 'availability.addException')}
      subtitle={t('availability.exceptionHint')}
      form={form}
      editOf={(wanted) => replacingSpan(span, wanted)}
      {...sheet}
    >
      <SpanFields control={form.control} today={today} />
      <ChoicePills
        layout="fill"
        label={t('availability.onTheseDates')}
        options={[
          { value: true, label: t('availability.closed') },
          { value: false, label: t('availability.customHours') },
        ]}
        value={closed}
        onChange={(close) => close !== closed && rows.onChange(close ? [] : [USUAL_HOURS])}
      />
      {!closed && <RangeRows control={form.control} nextDay={t('availability.theNextDay')} />}
      {span && <RemoveButton span={span} onRemoved={sheet.onSaved} />}
    </HoursSheet>
  );
}
