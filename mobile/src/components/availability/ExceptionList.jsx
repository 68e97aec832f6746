import { exceptionSpans } from '@childcare/rules/hours';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { Button } from '../common/Button';
import { MenuRow } from '../common/MenuRow';
import { Text } from '../common/Text';

/** The exceptions from today on. `onEdit` gets a span, or nothing to add one. */
export function ExceptionList({ hours: { exceptions, today }, onEdit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const spans = exceptionSpans(exceptions.filter(({ date }) => date >= today));
  const dayText = (date) =>
    format.date(date, date.slice(0, 4) === today.slice(0, 4) ? 'shortDay' : 'date');

  return (
    <View className="gap-2">
      {spans.length === 0 && <Text color="muted">{t('availability.noExceptions')}</Text>}
      {spans.map((span) => {
        const closed = span.ranges.length === 0;
        return (
          <MenuRow
            key={span.first}
            icon={closed ? 'calendar-remove-outline' : 'calendar-clock-outline'}
            tint={closed ? 'red' : 'green'}
            label={[...new Set([span.first, span.last])].map(dayText).join(' – ')}
            detail={
              closed ? t('availability.closed') : format.list(span.ranges.map(format.clockRange))
            }
            onPress={() => onEdit(span)}
          />
        );
      })}
      <Button
        variant="secondary"
        icon="plus"
        label={t('availability.addException')}
        onPress={onEdit}
      />
    </View>
  );
}
