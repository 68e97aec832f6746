import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function DetailRow({ icon, label, value, color = 'ink', ltr }) {
  return (
    <View className="flex-row items-center gap-2">
      {icon && <Icon name={icon} size={20} />}
      <Text color="muted" className="shrink">
        {label}
      </Text>
      <Text variant="strong" color={color} align="end" ltr={ltr} className="shrink grow">
        {value}
      </Text>
    </View>
  );
}
