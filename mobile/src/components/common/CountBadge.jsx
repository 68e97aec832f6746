import { View } from 'react-native';

import { classes } from '../../utils/classes';
import { Text } from './Text';

/** Hidden from screen readers: the control that carries it says the count in its own label. */
export function CountBadge({ count, className }) {
  if (!count) return null;
  return (
    <View
      aria-hidden
      className={classes(
        'min-h-5 min-w-5 items-center justify-center rounded-full bg-orange px-1',
        className,
      )}
    >
      <Text variant="caption" align="center" ltr maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
