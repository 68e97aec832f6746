import { MINUTE } from '@childcare/rules/durations';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';

/** Who is signed in and what day it is. Children, such as the bell, sit at the far end. */
export function HomeBand({ provider, children }) {
  const format = useFormat();
  const now = useNow(MINUTE);
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={provider.displayName} url={provider.photoUrl} size={52} />
      <View className="flex-1">
        <Text variant="small" color="on-navy">
          {format.date(now, 'longDay')}
        </Text>
        <Text
          role="heading"
          aria-level={1}
          variant="section"
          color="white"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {provider.displayName}
        </Text>
      </View>
      {children}
    </View>
  );
}
