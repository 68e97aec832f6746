import { statusAt } from '@childcare/rules/bookingStates';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFromClock } from '../../hooks/useNow';
import { useSpanText } from '../../hooks/useSpanText';
import { canTake, outlineOf } from '../../utils/bookings';
import { joinFacts } from '../../utils/joinFacts';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { ActionButtons } from './ActionButtons';
import { BookingPress, SelectionMark } from './BookingPress';
import { StatusPill } from './StatusPill';

const NEXT_STEPS = ['start', 'complete'];

/**
 * A booking or an outline of one in a list. `dated` adds its day. With `actions` it offers Start
 * or Complete when that is due. Children go below the text.
 */
export function BookingRow({ booking, dated, actions, selection, settled, children }) {
  const { t } = useTranslation();
  const { id, parentName, childCount } = outlineOf(booking);
  const { day, hours, ending } = useSpanText(booking);
  const status = useFromClock((now) => statusAt(booking, now));
  const next = useFromClock((now) => NEXT_STEPS.find((action) => canTake(booking, action, now)));

  return (
    <Card role="article" aria-label={parentName} padding="row" className="gap-2">
      <BookingPress id={id} selection={selection} className="gap-2">
        <View className="flex-row items-center gap-3">
          {selection?.active && <SelectionMark chosen={selection.has(id)} />}
          <View className="flex-1">
            <View className="flex-row items-center gap-2">
              <Text variant="strong" numberOfLines={1} className="flex-1">
                {parentName}
              </Text>
              <StatusPill status={status} />
            </View>
            <Text variant="small" color="muted">
              {joinFacts(
                dated && day,
                hours,
                ending,
                t('bookings.children', { count: childCount }),
              )}
            </Text>
          </View>
        </View>
        {children}
      </BookingPress>
      {actions && next && !selection?.active && (
        <ActionButtons
          compact
          offered={[next]}
          bookings={[booking]}
          actions={actions}
          settled={settled}
        />
      )}
    </Card>
  );
}
