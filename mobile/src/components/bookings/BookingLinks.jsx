import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../common/Button';

export function BookingLinks({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
    </View>
  );
}
