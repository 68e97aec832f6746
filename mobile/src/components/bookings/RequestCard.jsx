import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DECISIONS } from '../../config/bookingLooks';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
import { useSpanText } from '../../hooks/useSpanText';
import { breakable } from '../../utils/breakable';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { FactBox } from '../common/FactBox';
import { IconLine } from '../common/IconLine';
import { Text } from '../common/Text';
import { ActionButtons } from './ActionButtons';
import { BookingPress, SelectionMark } from './BookingPress';
import { Countdown } from './Countdown';
import { VerdictLine } from './VerdictLine';

// Below this, the parent's name needs the room.
const WIDTH_FOR_AVATAR = 360;

export function RequestCard({ request, actions, selection, settled }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const stacked = useLargeText();
  const { day, hours, ending } = useSpanText(request);
  const { id, parent, children, addOns, returning } = request;
  const childNames = children.map(({ name, ageMonths }) =>
    t('bookings.childWithAge', { name, age: format.age(ageMonths) }),
  );
  const countdown = <Countdown until={request.expiresAt} />;

  return (
    <Card role="article" aria-label={parent.displayName} padding="tight" className="gap-3">
      <BookingPress id={id} selection={selection} className="gap-2">
        <View className="flex-row items-center gap-3">
          {selection?.active && <SelectionMark chosen={selection.has(id)} />}
          {!selection?.active && width / fontScale >= WIDTH_FOR_AVATAR && (
            <Avatar name={parent.displayName} url={parent.photoUrl} size={40} />
          )}
          <View className="flex-1">
            <Text variant="lead" numberOfLines={stacked ? 2 : 1}>
              {parent.displayName}
            </Text>
            <Text variant="small" color={returning ? 'violet' : 'muted'}>
              {t(returning ? 'bookings.returning' : 'bookings.newFamily')}
            </Text>
          </View>
          {!stacked && countdown}
        </View>
        {stacked && <View className="items-start">{countdown}</View>}
        <View className="flex-row flex-wrap gap-2">
          <FactBox
            className="grow"
            label={day}
            value={hours}
            detail={ending ?? format.duration(request.minutes)}
          />
          <FactBox
            className="grow-[3] basis-28"
            label={t('bookings.total')}
            value={breakable(format.money(request.total))}
            detail={t('bookings.youKeepAmount', {
              amount: breakable(format.money(request.providerNet)),
            })}
          />
        </View>
        <View className="gap-1">
          <IconLine icon="baby-face-outline" lines={2} text={format.list(childNames)} />
          {addOns.length > 0 && (
            <IconLine
              icon="star-plus-outline"
              lines={1}
              text={format.list(addOns.map(({ name }) => name))}
            />
          )}
          <VerdictLine acceptance={request.acceptance} />
        </View>
      </BookingPress>
      {!selection?.active && (
        <ActionButtons
          compact
          offered={DECISIONS}
          bookings={[request]}
          actions={actions}
          settled={settled}
        />
      )}
    </Card>
  );
}
