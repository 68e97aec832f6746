import { isSplitNight } from '@childcare/rules/hours';
import { MAX_COUNT } from '@childcare/rules/limits';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLargeText } from '../../hooks/useLargeText';
import { classes } from '../../utils/classes';
import { rangeAfter } from '../../utils/hours';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { IconLine } from '../common/IconLine';
import { Text } from '../common/Text';
import { TimeField } from '../common/TimeField';

function RangeRow({ row, number, error, nextDay, onChange, onRemove }) {
  const { t } = useTranslation();
  const large = useLargeText();
  const split = isSplitNight(row);
  const timeField = (edge) => (
    <TimeField
      className={large ? 'w-full pb-2' : 'flex-1'}
      label={t(`availability.${edge}`)}
      name={t('availability.ofRange', { edge: t(`availability.${edge}`), number })}
      end={edge === 'end'}
      invalid={Boolean(error)}
      value={row[edge]}
      onChange={(time) => onChange({ ...row, [edge]: time })}
    />
  );
  return (
    <View
      role="group"
      aria-label={t('availability.range', { number })}
      className={classes(
        '-mx-2 gap-2 rounded-control border p-2',
        error ? 'border-danger bg-red-tint' : 'border-transparent bg-transparent',
      )}
    >
      <View className="flex-row flex-wrap items-end justify-end gap-x-2">
        {timeField('start')}
        {timeField('end')}
        <IconButton
          variant="danger"
          className="-me-1 mb-1"
          icon="trash-can-outline"
          label={t('availability.removeRange', { number })}
          onPress={onRemove}
        />
      </View>
      {error ? (
        <Text role="alert" variant="label" color="red">
          {error}
        </Text>
      ) : null}
      {row.end < row.start && !split && (
        <Button
          compact
          variant="secondary"
          icon="weather-night"
          label={t('availability.splitNight', { nextDay })}
          onPress={() => onChange({ ...row, overnight: true })}
        />
      )}
      {split && (
        <IconLine
          icon="weather-night"
          color="violet"
          text={t('availability.nightIsSplit', { ...row, nextDay })}
        />
      )}
    </View>
  );
}

/** Edits a form's `rows`, the time ranges of a day. `nextDay` names the day that a night ends on. */
export function RangeRows({ control, nextDay, emptyText }) {
  const { t } = useTranslation();
  const {
    field: { value: rows, onChange },
    fieldState: { error: errors },
  } = useController({ control, name: 'rows' });
  return (
    <View className="gap-1">
      {rows.length === 0 && (
        <Text color="muted" className="pb-2">
          {emptyText}
        </Text>
      )}
      {rows.map((row, index) => (
        <RangeRow
          key={index}
          row={row}
          number={index + 1}
          error={errors?.[index]?.message}
          nextDay={nextDay}
          onChange={(changed) =>
            onChange(rows.map((other, at) => (at === index ? changed : other)))
          }
          onRemove={() => onChange(rows.filter((other, at) => at !== index))}
        />
      ))}
      {rows.length < MAX_COUNT.rangesPerDay && (
        <Button
          compact
          variant="secondary"
          icon="plus"
          label={t('availability.addRange')}
          onPress={() => onChange([...rows, rangeAfter(rows)])}
        />
      )}
    </View>
  );
}
