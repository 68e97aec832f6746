import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { useDirection } from '../../hooks/useDirection';
import colors from '../../theme/colors.json';
import { classes } from '../../utils/classes';
import { FieldFrame, inputBox } from './FieldFrame';
import { Text } from './Text';

/** Other props go to the TextInput. `ltr` is for phones, IBANs and numbers; `suffix` for a unit. */
export function TextField({
  control,
  name,
  label,
  hint,
  suffix,
  ltr,
  multiline,
  className,
  ...input
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const direction = useDirection();
  return (
    <FieldFrame label={label} hint={hint} error={error?.message} className={className}>
      <View className="justify-center">
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={String(value ?? '')}
          onChangeText={onChange}
          onBlur={onBlur}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          placeholderTextColor={colors.muted}
          className={classes(inputBox(error), 'py-3 text-[16px] text-ink', multiline && 'h-32')}
          // Unlike Text, an input is not mirrored by the platform.
          style={{
            textAlign: direction === 'rtl' ? 'right' : 'left',
            ...(ltr && { writingDirection: 'ltr' }),
          }}
          {...input}
        />
        {suffix ? (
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
