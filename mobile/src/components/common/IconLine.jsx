import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function IconLine({ icon, text, color, variant = 'small', lines }) {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={18} color={color ?? 'muted'} />
      <Text variant={variant} color={color} numberOfLines={lines} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
