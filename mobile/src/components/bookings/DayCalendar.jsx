import { occupancySteps, peakOf } from '@childcare/rules/capacity';
import { MINUTE } from '@childcare/rules/durations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATUS_LOOKS } from '../../config/bookingLooks';
import { useHeldBookings, useTimeline } from '../../hooks/useBookings';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useSettled } from '../../hooks/useSettled';
import { inMilliseconds, isBooked } from '../../utils/bookings';
import { classes } from '../../utils/classes';
import { axisAround } from '../../utils/timeAxis';
import { Card } from '../common/Card';
import { PagedList } from '../common/PagedList';
import { Text } from '../common/Text';
import { BookingRow } from './BookingRow';
import { TimeBar, TimeChart } from './TimeChart';
import { WeekStrip } from './WeekStrip';

function DaySummary({ axis, timeline }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { open, capacity } = timeline;
  // The timeline's own occupancy frees a completed booking's place, which empties a day gone by.
  const booked = timeline.bookings.filter(isBooked).map(inMilliseconds);
  const occupancy = occupancySteps(booked, inMilliseconds(timeline));
  const hours = open.map(({ start, end }) =>
    format.clockRange({
      start: format.time(start),
      end: end === timeline.end ? '24:00' : format.time(end),
    }),
  );
  const opening = hours[0]
    ? t('bookings.openAt', { times: format.list(hours) })
    : t('bookings.closedAllDay');
  return (
    <Card padding="tight" className="gap-3">
      <View>
        <Text variant="strong">{opening}</Text>
        {capacity > 1 && occupancy.length > 0 && (
          <Text variant="small" color="muted">
            {t('bookings.busiest', {
              bookings: peakOf(occupancy, 'bookings'),
              capacity,
              children: t('bookings.children', { count: peakOf(occupancy, 'children') }),
            })}
          </Text>
        )}
      </View>
      <TimeChart
        axis={axis}
        timeline={{ ...timeline, occupancy }}
        summary={t('bookings.chart.daySummary')}
      />
    </Card>
  );
}

/** One day. Each booking has a line of its own under a shared axis, however many overlap. */
export function DayCalendar({ actions }) {
  const { t } = useTranslation();
  const today = useFormat().dayKey(useNow(MINUTE));
  const [picked, setPicked] = useState(null);
  const date = picked ?? today;
  const query = useTimeline(date);
  const timeline = query.data;
  const axis = timeline && axisAround(timeline, [...timeline.open, ...timeline.bookings]);
  const { withChildren } = useHeldBookings();
  const bookings = timeline?.bookings.map(withChildren) ?? [];
  const settled = useSettled(bookings.map(({ id, status }) => id + status).join());

  return (
    <PagedList
      query={query}
      items={bookings}
      gap={8}
      header={
        <>
          <WeekStrip date={date} today={today} onChange={setPicked} />
          {timeline && <DaySummary axis={axis} timeline={timeline} />}
        </>
      }
      empty={{ icon: 'calendar-blank-outline', message: t('bookings.empty.day') }}
      renderItem={(booking) => (
        <BookingRow booking={booking} under={date} actions={actions} settled={settled}>
          <View className="mx-3 h-1.5 rounded-full bg-page">
            <TimeBar
              axis={axis}
              span={booking}
              className={classes('top-0 rounded-full', STATUS_LOOKS[booking.status].bar)}
            />
          </View>
        </BookingRow>
      )}
    />
  );
}
