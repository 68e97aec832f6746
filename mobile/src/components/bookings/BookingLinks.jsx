import { holdsPlace } from '@childcare/rules/bookingStates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAddToCalendar } from '../../hooks/useAddToCalendar';
import { useOnline } from '../../stores/connection';
import { Button } from '../common/Button';

export function BookingLinks({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const calendar = useAddToCalendar();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        compact
        variant="secondary"
        className="grow"
        icon="chat-outline"
        label={t('bookings.messageParent')}
        onPress={() => navigation.navigate('Conversation', { id: booking.conversationId })}
      />
      {holdsPlace(booking) && (
        <Button
          compact
          variant="secondary"
          className="grow"
          icon="calendar-plus"
          label={t('bookings.addToCalendar')}
          busy={calendar.isPending}
          disabled={!online}
          onPress={() => calendar.mutate(booking.id)}
        />
      )}
    </View>
  );
}
