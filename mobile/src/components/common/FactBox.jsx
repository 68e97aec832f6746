import { View } from 'react-native';

import { classes } from '../../utils/classes';
import { Text } from './Text';

export function FactBox({ label, value, detail, className }) {
  return (
    <View className={classes('rounded-box border border-cream-line bg-cream px-3 py-2', className)}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="strong">{value}</Text>
      {detail ? <Text variant="small">{detail}</Text> : null}
    </View>
  );
}
