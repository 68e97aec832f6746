import { TextInput } from 'react-native';

import { useDirection } from '../../hooks/useDirection';
import colors from '../../theme/colors.json';
import { INPUT_FONT, MOST_TEXT_SCALE } from '../../theme/type';
import { classes } from '../../utils/classes';

/** A bare text box. `ltr` is for phones, IBANs and numbers. */
export function Input({ ltr, className, ...props }) {
  const direction = useDirection();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      className={classes('text-ink web:outline-navy', className)}
      // Unlike Text, an input is not mirrored by the platform.
      style={{
        ...INPUT_FONT,
        textAlign: direction === 'rtl' ? 'right' : 'left',
        ...(ltr && { writingDirection: 'ltr' }),
      }}
      {...props}
    />
  );
}
