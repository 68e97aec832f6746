import { View } from 'react-native';

import { Card } from '../common/Card';
import { IconChip } from '../common/IconChip';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

/** A row of a money list. An amount too long for the line drops under the title, whole. */
export function AmountRow({ look, title, amount, color, detail, status, ...card }) {
  const spoken = [title, amount, detail, status?.label].filter(Boolean).join(', ');
  return (
    <Card padding="row" className="flex-row items-center gap-3" aria-label={spoken} {...card}>
      <IconChip {...look} size={40} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong" numberOfLines={1} className="max-w-full">
            {title}
          </Text>
          <Text variant="strong" color={color}>
            {amount}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="small" color="muted" numberOfLines={2} className="max-w-full">
            {detail}
          </Text>
          {status && <Pill label={status.label} tint={status.tint} />}
        </View>
      </View>
    </Card>
  );
}
