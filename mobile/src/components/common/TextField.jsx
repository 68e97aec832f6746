import { westernDigits } from '@childcare/rules/typed';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useLargeText } from '../../hooks/useLargeText';
import { classes } from '../../utils/classes';
import { FieldFrame, inputBox } from './FieldFrame';
import { Input } from './Input';
import { Text } from './Text';

/**
 * Other props go to the Input. `suffix` is for a unit. `grouped` is for phones and IBANs, whose
 * groups would be drawn in reverse order if they stayed in Arabic digits.
 */
export function TextField({
  control,
  name,
  label,
  hint,
  suffix,
  grouped,
  multiline,
  className,
  ...input
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  // Large digits would run under the unit.
  const unitInLabel = useLargeText() && suffix;
  return (
    <FieldFrame
      label={unitInLabel ? `${label} (${suffix})` : label}
      hint={hint}
      error={error?.message}
      className={className}
    >
      <View className="justify-center">
        <Input
          ref={ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={String(value ?? '')}
          onChangeText={(text) => onChange(grouped ? westernDigits(text) : text)}
          onBlur={onBlur}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={classes(inputBox(error), 'py-3', multiline && 'h-32')}
          {...input}
        />
        {suffix && !unitInLabel ? (
          <View className="pointer-events-none absolute end-4">
            <Text variant="strong" color="muted">
              {suffix}
            </Text>
          </View>
        ) : null}
      </View>
    </FieldFrame>
  );
}
