import { View } from 'react-native';

import { TINTS } from '../../theme/tints';
import { classes } from '../../utils/classes';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status. In a column it needs `self-start`, or it stretches. */
export function Pill({ label, tint = 'navy', icon, className, ...props }) {
  const { box, color } = TINTS[tint];
  return (
    <View
      className={classes(
        'max-w-full flex-row items-center gap-1 rounded-box border px-2.5 py-1',
        box,
        className,
      )}
      {...props}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="label" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
