import { View } from 'react-native';

import { useLargeText } from '../../hooks/useLargeText';
import { Icon } from './Icon';
import { Text } from './Text';

export function IconLine({ icon, text, color, variant = 'small', lines }) {
  const size = useLargeText() ? 28 : 18;
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={size} color={color ?? 'muted'} />
      <Text variant={variant} color={color} numberOfLines={lines} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
