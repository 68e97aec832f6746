import { rangesOfWeekday } from '@childcare/rules/hours';
import { MINUTES_PER_DAY, minutesOfClock } from '@childcare/rules/localDates';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { classes } from '../../utils/classes';
import { weekFrom } from '../../utils/hours';
import { placeOn } from '../../utils/timeAxis';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const WHOLE_DAY = { start: 0, end: MINUTES_PER_DAY };

function WeekdayRow({ weekday, ranges, ruled, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = format.weekday(weekday);
  const hours = ranges.length > 0 ? ranges.map(format.clockRange) : [t('availability.closed')];
  return (
    <Pressable
      role="button"
      aria-label={format.list([name, ...hours])}
      onPress={onPress}
      className={classes(
        'min-h-control flex-row items-center gap-2 border-line py-2 pe-2 ps-4 active:opacity-70',
        ruled && 'border-t',
      )}
    >
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong">{name}</Text>
          <View className="max-w-full flex-row flex-wrap gap-x-3">
            {hours.map((text) => (
              <Text key={text} color={ranges.length > 0 ? 'ink' : 'muted'}>
                {text}
              </Text>
            ))}
          </View>
        </View>
        <View className="h-1.5 rounded-full bg-page">
          {ranges.map(({ start, end }) => (
            <View
              key={start}
              className="absolute inset-y-0 rounded-full bg-navy-ink"
              style={placeOn(WHOLE_DAY, { start: minutesOfClock(start), end: minutesOfClock(end) })}
            />
          ))}
        </View>
      </View>
      <Icon name="chevron-right" color="muted" />
    </Pressable>
  );
}

export function WeekCard({ rules, weekStartsOn, onEdit }) {
  return (
    <Card padding="none" className="py-1">
      {weekFrom(weekStartsOn).map((weekday, index) => (
        <WeekdayRow
          key={weekday}
          weekday={weekday}
          ranges={rangesOfWeekday(rules, weekday)}
          ruled={index > 0}
          onPress={() => onEdit(weekday)}
        />
      ))}
    </Card>
  );
}
