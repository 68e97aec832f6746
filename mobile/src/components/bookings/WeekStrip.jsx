import { datesBetween, shiftDate, weekdayOf } from '@childcare/rules/localDates';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useTimeline } from '../../hooks/useBookings';
import { useFormat } from '../../hooks/useFormat';
import { useProfile } from '../../hooks/useProfile';
import { isBooked } from '../../utils/bookings';
import { classes } from '../../utils/classes';
import { joinFacts } from '../../utils/joinFacts';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

function DayButton({ date, count, chosen, isToday, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      aria-label={joinFacts(
        format.date(date, 'longDay'),
        count > 0 && t('earnings.bookings', { count }),
      )}
      onPress={onPress}
      className={classes(
        'min-h-control flex-1 items-center gap-0.5 rounded-box border py-1 active:opacity-70',
        chosen ? 'bg-navy' : 'bg-transparent',
        isToday ? 'border-orange' : 'border-transparent',
      )}
    >
      <Text variant="caption" color={chosen ? 'white' : 'muted'} align="center">
        {format.date(date, 'narrowWeekday')}
      </Text>
      <Text variant="strong" color={chosen ? 'white' : 'ink'} align="center">
        {Number(date.slice(8))}
      </Text>
      <View className={classes('min-w-5 rounded-full px-1', count > 0 && 'bg-orange')}>
        <Text variant="caption" color="on-orange" align="center" maxFontSizeMultiplier={1.2}>
          {count > 0 ? count : '\u00a0'}
        </Text>
      </View>
    </Pressable>
  );
}

export function WeekStrip({ date, today, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: provider } = useProfile();
  const first = shiftDate(date, -((weekdayOf(date) - provider.weekStartsOn + 7) % 7));
  const booked = useTimeline(first, 7).data?.bookings.filter(isBooked);
  const startDays = booked?.map(({ start }) => format.dayKey(start)) ?? [];
  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <Text role="heading" aria-level={2} variant="lead" className="flex-1">
          {format.date(date, 'month')}
        </Text>
        {date !== today && (
          <Button
            compact
            variant="link"
            label={t('format.today')}
            onPress={() => onChange(today)}
          />
        )}
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('bookings.previousWeek')}
          onPress={() => onChange(shiftDate(date, -7))}
        />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('bookings.nextWeek')}
          onPress={() => onChange(shiftDate(date, 7))}
        />
      </View>
      <View
        role="radiogroup"
        aria-label={t('bookings.date')}
        className="w-full min-w-[308px] flex-row self-center"
      >
        {datesBetween(first, shiftDate(first, 6)).map((day) => (
          <DayButton
            key={day}
            date={day}
            count={startDays.filter((startDay) => startDay === day).length}
            chosen={day === date}
            isToday={day === today}
            onPress={() => onChange(day)}
          />
        ))}
      </View>
    </View>
  );
}
