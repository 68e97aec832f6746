import { use } from 'react';
import { TextInput } from 'react-native';

import { useDirection } from '../../hooks/useDirection';
import { usePalette } from '../../theme/palette';
import { fontOf, INPUT_TYPE } from '../../theme/type';
import { classes } from '../../utils/classes';
import { TextLimit } from './Text';

/** A bare text box. `ltr` is for phones, IBANs and numbers. */
export function Input({ ltr, className, ...props }) {
  const direction = useDirection();
  const colors = usePalette();
  const most = use(TextLimit);
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={most}
      className={classes('text-ink web:outline-navy-ink', className)}
      // Unlike Text, an input is not mirrored by the platform.
      style={{
        ...fontOf(INPUT_TYPE, most),
        textAlign: direction === 'rtl' ? 'right' : 'left',
        ...(ltr && { writingDirection: 'ltr' }),
      }}
      {...props}
    />
  );
}
