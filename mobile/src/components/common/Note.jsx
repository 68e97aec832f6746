import { View } from 'react-native';

import { useLargeText } from '../../hooks/useLargeText';
import { TINTS } from '../../theme/tints';
import { classes } from '../../utils/classes';
import { Icon } from './Icon';
import { Text } from './Text';

/** A tinted box for a rule, a warning or a refusal. Children, such as a button, go below. */
export function Note({ tint = 'amber', icon, title, message, children, className, ...props }) {
  const { box, color } = TINTS[tint];
  const large = useLargeText();
  return (
    <View className={classes('gap-3 rounded-control border px-4 py-3', box, className)} {...props}>
      <View className="flex-row gap-2">
        {icon && !large && <Icon name={icon} size={20} color={color} />}
        <View className="flex-1 gap-0.5">
          {title ? (
            <Text variant="strong" color={color}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="small" color={color}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}
