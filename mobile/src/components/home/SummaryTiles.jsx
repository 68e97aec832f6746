import { ANSWER_WITHIN } from '@childcare/rules/bookingStates';
import { MINUTE } from '@childcare/rules/durations';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHeldBookings } from '../../hooks/useBookings';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
import { useFromClock } from '../../hooks/useNow';
import { childrenIn } from '../../utils/bookings';
import { breakable } from '../../utils/breakable';
import { classes } from '../../utils/classes';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

// An amount may wrap after its currency, so its longest part has to fit a small phone's tile.
const MOST_IN_LEAD = 11;
const amountVariant = (amount) =>
  amount.split(' ').some(({ length }) => length > MOST_IN_LEAD) ? 'label' : 'lead';

function Tile({ icon, label, value, detail, urgent, variant = 'title', onPress }) {
  const format = useFormat();
  const large = useLargeText();
  const quiet = urgent ? 'on-orange' : 'muted';
  return (
    <Card
      fill={urgent ? 'solidOrange' : 'cream'}
      padding="tight"
      className={classes('gap-1', large ? 'w-full' : 'grow basis-[40%]')}
      aria-label={format.list([label, value, detail].filter(Boolean))}
      onPress={onPress}
    >
      <View className="flex-row items-start gap-1">
        <Text variant="label" color={quiet} className="flex-1">
          {label}
        </Text>
        <Icon name={icon} size={20} color={urgent ? 'on-orange' : 'orange-ink'} />
      </View>
      <View className="min-h-10 justify-center">
        <Text variant={variant} color={urgent ? 'on-orange' : 'ink'} maxFontSizeMultiplier={1.5}>
          {value}
        </Text>
      </View>
      {detail ? (
        <Text variant="small" color={quiet}>
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

/** Home's four figures. The one that most needs the provider is orange. */
export function SummaryTiles({ home }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { requestCount, nextExpiresAt, todayCount, overdueCount, unreadChats, wallet } = home;
  const urgent = ['requestCount', 'overdueCount', 'unreadChats'].find((name) => home[name] > 0);
  const inCare = childrenIn(useHeldBookings().active);
  const balance = breakable(format.money(wallet.available));
  const minutesLeft = useFromClock(
    (now) =>
      nextExpiresAt && Math.ceil(Math.min(ANSWER_WITHIN, Date.parse(nextExpiresAt) - now) / MINUTE),
  );

  return (
    <View className="flex-row flex-wrap gap-3">
      <Tile
        icon="inbox-arrow-down-outline"
        label={t('home.requests')}
        value={String(requestCount)}
        detail={minutesLeft > 0 && t('bookings.timeLeft', { time: format.duration(minutesLeft) })}
        urgent={urgent === 'requestCount'}
        onPress={() => navigation.navigate('Requests')}
      />
      <Tile
        icon="calendar-today"
        label={t('home.today')}
        value={String(todayCount)}
        detail={
          overdueCount > 0
            ? t('home.overdueCount', { number: overdueCount })
            : inCare > 0 && t('bookings.inCare', { count: inCare })
        }
        urgent={urgent === 'overdueCount'}
        onPress={() => navigation.navigate('Bookings', { view: 'day' })}
      />
      <Tile
        icon="chat-outline"
        label={t('home.chats')}
        value={String(unreadChats)}
        urgent={urgent === 'unreadChats'}
        onPress={() => navigation.navigate('Chats')}
      />
      <Tile
        variant={amountVariant(balance)}
        icon="wallet-outline"
        label={t('home.balance')}
        value={balance}
        detail={
          wallet.pending > 0 &&
          t('home.pending', { amount: breakable(format.money(wallet.pending)) })
        }
        onPress={() => navigation.navigate('Wallet')}
      />
    </View>
  );
}
