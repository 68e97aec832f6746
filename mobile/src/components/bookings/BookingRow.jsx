import { statusAt } from '@childcare/rules/bookingStates';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
import { useFromClock } from '../../hooks/useNow';
import { useSpanText } from '../../hooks/useSpanText';
import { canTake, outlineOf } from '../../utils/bookings';
import { classes } from '../../utils/classes';
import { joinFacts } from '../../utils/joinFacts';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { TransitionButton } from './ActionButtons';
import { BookingPress, SelectionMark } from './BookingPress';
import { StatusPill } from './StatusPill';

const NEXT_STEPS = ['start', 'complete'];

/**
 * A booking or an outline of one in a list. Its day is named unless the list is `under` that day.
 * With `actions` it offers Start or Complete when that is due. Children go below.
 */
export function BookingRow({ booking, under, actions, selection, settled, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const stacked = useLargeText();
  const { id, parentName, childCount } = outlineOf(booking);
  const { day, hours, ending } = useSpanText(booking);
  const status = useFromClock((now) => statusAt(booking, now));
  const next = useFromClock((now) => NEXT_STEPS.find((action) => canTake(booking, action, now)));
  const offers = actions && next && !selection?.active;
  const names = booking.children?.map(({ name }) => t('bookings.childName', { name }));
  const facts = joinFacts(
    format.dayKey(booking.start) !== under && day,
    hours,
    ending,
    names ? format.list(names) : t('bookings.children', { count: childCount }),
  );

  return (
    <Card role="article" aria-label={parentName} padding="row" className="gap-2">
      <View className={classes('gap-2', !stacked && 'flex-row items-center')}>
        <BookingPress
          id={id}
          selection={selection}
          className={classes('flex-row items-center gap-3', !stacked && 'flex-1')}
        >
          {selection?.active && <SelectionMark chosen={selection.has(id)} />}
          <View className="flex-1">
            <View className={classes('gap-x-2', stacked ? 'items-start' : 'flex-row items-center')}>
              <Text
                variant="strong"
                numberOfLines={stacked ? 2 : 1}
                className={classes(!stacked && 'flex-1')}
              >
                {parentName}
              </Text>
              {!offers && <StatusPill status={status} />}
            </View>
            <Text variant="small" color="muted">
              {facts}
            </Text>
          </View>
        </BookingPress>
        {offers && (
          <View pointerEvents={settled ? 'auto' : 'none'}>
            <TransitionButton compact action={next} bookings={[booking]} actions={actions} />
          </View>
        )}
      </View>
      {children}
    </Card>
  );
}
