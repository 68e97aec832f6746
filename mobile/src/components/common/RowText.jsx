import { View } from 'react-native';

import { Text } from './Text';

/** The words of a row: its label over a quieter detail. They take the room that is left. */
export function RowText({ label, detail, color }) {
  return (
    <View className="flex-1">
      <Text variant="strong" color={color}>
        {label}
      </Text>
      {detail ? (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
