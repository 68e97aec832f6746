import { View } from 'react-native';

import { Text } from '../common/Text';

/** `progress` runs from 0 to 1. Draws nothing while it is null. */
export function TransferBar({ label, progress }) {
  if (progress == null) return null;
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1"
    >
      <View className="flex-row justify-between gap-3">
        <Text variant="small" color="muted" className="shrink">
          {label}
        </Text>
        <Text variant="label" color="navy-ink" ltr>
          {percent}%
        </Text>
      </View>
      <View className="h-1.5 flex-row overflow-hidden rounded-full bg-line">
        <View className="bg-navy-ink" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
