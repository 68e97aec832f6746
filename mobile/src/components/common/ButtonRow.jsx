import { Children } from 'react';
import { View } from 'react-native';

/** Buttons that share a line, or stack when a label needs more than its share. */
export function ButtonRow({ children, ...props }) {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2" {...props}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} className="min-w-[46%] max-w-full grow">
          {button}
        </View>
      ))}
    </View>
  );
}
