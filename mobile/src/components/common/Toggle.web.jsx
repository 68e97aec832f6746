import { View } from 'react-native';

import { classes } from '../../utils/classes';

// The web's Switch holds a focusable input, which may not sit inside the row's own switch.
export function Toggle({ value, disabled }) {
  return (
    <View
      className={classes(
        'h-7 w-12 flex-row rounded-full p-1',
        value ? 'justify-end bg-navy-ink' : 'bg-field',
        disabled && 'opacity-40',
      )}
    >
      <View className="h-5 w-5 rounded-full bg-card" />
    </View>
  );
}
