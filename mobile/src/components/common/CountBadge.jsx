import { View } from 'react-native';

import { classes } from '../../utils/classes';
import { Text } from './Text';

/** Screen readers hear its `label`. Without one, the control that carries it says the count. */
export function CountBadge({ count, label, className }) {
  if (!count) return null;
  return (
    <View
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      className={classes(
        'min-h-5 min-w-5 items-center justify-center rounded-full bg-orange px-1',
        className,
      )}
    >
      <Text variant="caption" color="on-orange" align="center" ltr maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
