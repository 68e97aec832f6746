import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** A label and its value, which takes a line of its own when the two do not fit on one. */
export function DetailRow({ icon, label, value, color = 'ink' }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <View className="max-w-full flex-row items-center gap-2">
        {icon && <Icon name={icon} size={20} />}
        <Text color="muted" className="shrink">
          {label}
        </Text>
      </View>
      <Text variant="strong" color={color} align="end" className="max-w-full grow">
        {value}
      </Text>
    </View>
  );
}
