import { View } from 'react-native';

import { Text } from './Text';

/** Children, such as a link button, sit at the far end. */
export function SectionTitle({ title, children }) {
  return (
    <View className="flex-row items-center gap-3">
      <Text role="heading" aria-level={2} variant="section" className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
