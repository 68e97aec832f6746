import { View } from 'react-native';

import { classes } from '../../utils/classes';
import { Text } from './Text';

export const inputBox = (error) =>
  classes(
    'min-h-control rounded-control border bg-card px-4',
    error ? 'border-danger' : 'border-field',
  );

/** A label above a control, and its error, or else its hint, below. */
export function FieldFrame({ label, hint, error, className, children }) {
  return (
    <View className={classes('gap-1.5', className)}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="small" color="red">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
