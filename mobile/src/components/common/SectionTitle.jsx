import { View } from 'react-native';

import { Text } from './Text';

/** Children, such as a link button, sit at the far end. */
export function SectionTitle({ title, children }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Text role="heading" aria-level={2} variant="section" className="max-w-full grow">
        {title}
      </Text>
      {children}
    </View>
  );
}
