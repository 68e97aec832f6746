import { DAY, MINUTE } from '@childcare/rules/durations';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { inMilliseconds } from '../../utils/bookings';
import { classes } from '../../utils/classes';
import { placeOn } from '../../utils/timeAxis';
import { Text } from '../common/Text';

const SWATCHES = {
  open: 'bg-green-line',
  closed: 'bg-line',
  booked: 'bg-navy-ink',
  request: 'bg-orange',
  clash: 'bg-danger',
};
// A full slot stops short of the top, so that the open hours still show above it.
const [LOWEST_BAR, TALLEST_BAR] = [12, 76];

/** A stretch of time, drawn along the axis of the box that holds it. */
export function TimeBar({ axis, span, className, style }) {
  return (
    <View
      className={classes('absolute bottom-0', className)}
      style={[placeOn(axis, inMilliseconds(span)), style]}
    />
  );
}

function Mark({ axis, at, className, children }) {
  return (
    <View
      className={classes('absolute', className)}
      style={{ start: placeOn(axis, { start: at, end: at }).start }}
    >
      {children}
    </View>
  );
}

function Ticks({ axis }) {
  const format = useFormat();
  return (
    <View className="h-5">
      {axis.ticks.map((tick) => (
        <Mark key={tick} axis={axis} at={tick} className="-ms-6 w-12">
          <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.1}>
            {axis.step < DAY ? format.time(tick) : format.date(tick + DAY / 2, 'shortWeekday')}
          </Text>
        </Mark>
      ))}
    </View>
  );
}

function Legend({ names }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-3">
      {names.map((name) => (
        <View key={name} className="flex-row items-center gap-1">
          <View className={classes('h-2.5 w-2.5 rounded-full', SWATCHES[name])} />
          <Text variant="caption" color="muted">
            {t(`bookings.chart.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/**
 * Open hours, with bars for how full each moment is. A `request` is drawn over them, its
 * `clashes` in red. `summary` says the same to a screen reader.
 */
export function TimeChart({ axis, timeline, request, clashes = [], summary }) {
  const now = useNow(MINUTE);
  const heightOf = ({ bookings }) =>
    `${Math.max(LOWEST_BAR, Math.min(1, bookings / timeline.capacity) * TALLEST_BAR)}%`;
  const bars = (spans, className, styleOf) =>
    spans.map((span) => (
      <TimeBar key={span.start} {...{ axis, span, className }} style={styleOf?.(span)} />
    ));
  const legend = ['open', 'closed', 'booked', request && 'request', clashes[0] && 'clash'];

  return (
    <View accessible role="img" aria-label={summary} className="gap-1">
      <View className="mx-3 gap-1">
        {request && (
          <View className="h-3">
            {bars([request], classes('top-0 min-w-1 rounded-sm', SWATCHES.request))}
            {bars(clashes, classes('top-0 min-w-1 rounded-sm', SWATCHES.clash))}
          </View>
        )}
        <View className={classes('h-14 overflow-hidden rounded-lg', SWATCHES.closed)}>
          {bars(timeline.open, classes('top-0', SWATCHES.open))}
          {axis.ticks.map((tick) => (
            <Mark key={tick} axis={axis} at={tick} className="inset-y-0 w-px bg-card" />
          ))}
          {bars(timeline.occupancy, SWATCHES.booked, (step) => ({ height: heightOf(step) }))}
          {request && bars([request], 'top-0 border-x-2 border-orange')}
          {axis.start < now && now < axis.end && !request && (
            <Mark axis={axis} at={now} className="inset-y-0 w-0.5 bg-orange" />
          )}
        </View>
        <Ticks axis={axis} />
      </View>
      <Legend names={legend.filter(Boolean)} />
    </View>
  );
}
