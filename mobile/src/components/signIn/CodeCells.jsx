import { CODE_LENGTH } from '@childcare/rules/limits';
import { tidyTyped } from '@childcare/rules/typed';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { classes } from '../../utils/classes';
import { FieldFrame } from '../common/FieldFrame';
import { Text } from '../common/Text';

// A code reads from the left in Arabic too: web takes the `dir`, native the style.
const LEFT_TO_RIGHT = { direction: 'ltr', gap: 8 };

/** The code in what was typed or pasted. A digit after a full code starts a new one. */
function codeIn(typed, previous) {
  const text = tidyTyped(typed);
  const added =
    previous.length === CODE_LENGTH && text.startsWith(previous) && text.slice(CODE_LENGTH);
  const whole = new RegExp(`\\d{${CODE_LENGTH}}`).exec(added || text);
  return whole?.[0] ?? (added || text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function CodeCells({ control, label, onComplete }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code' });

  function change(typed) {
    const code = codeIn(typed, value);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete();
  }

  const resting = error ? 'border border-danger' : 'border border-field';
  const cell = ({ index, symbol, isFocused }) => (
    <View
      key={index}
      aria-hidden
      className={classes(
        'min-h-control flex-1 justify-center rounded-box',
        isFocused ? 'border-2 border-navy-ink' : resting,
      )}
    >
      <Text variant="heading" align="center" maxFontSizeMultiplier={1.4}>
        {symbol}
      </Text>
    </View>
  );

  return (
    <FieldFrame label={label} error={error?.message}>
      <CodeField
        ref={ref}
        autoFocus
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onChangeText={change}
        cellCount={CODE_LENGTH}
        // A pasted code may carry spaces, direction marks or the whole message.
        maxLength={200}
        inputMode="numeric"
        textContentType="oneTimeCode"
        RootProps={{ dir: 'ltr' }}
        rootStyle={LEFT_TO_RIGHT}
        renderCell={cell}
      />
    </FieldFrame>
  );
}
