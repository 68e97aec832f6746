import { createContext, use } from 'react';
import { Text as NativeText } from 'react-native';

import { useDirection } from '../../hooks/useDirection';
import { useLargeText } from '../../hooks/useLargeText';
import { usePalette } from '../../theme/palette';
import { fontOf, MOST_TEXT_SCALE, TYPE } from '../../theme/type';
import { breakable } from '../../utils/breakable';
import { classes } from '../../utils/classes';

/** Limits how far text grows inside a pinned bar, which would otherwise leave no room to scroll. */
export const TextLimit = createContext(MOST_TEXT_SCALE);
export const BAR_TEXT_SCALE = { top: 1.3, bottom: 1.6 };

// Native swaps left and right by itself in a mirrored layout; the web does not.
const ALIGNMENTS = {
  start: 'text-left web:rtl:text-right',
  center: 'text-center',
  // For what people wrote, which may be in the other script.
  own: '',
  end: 'text-right web:rtl:text-left',
};

/** `color` names a theme colour. `ltr` keeps phones and IBANs in order among Arabic. */
export function Text({
  variant = 'body',
  color = 'ink',
  align = 'start',
  ltr,
  className,
  style,
  maxFontSizeMultiplier = TYPE[variant].most ?? MOST_TEXT_SCALE,
  children,
  ...props
}) {
  // Tracking would pull Arabic's joined letters apart.
  const tracked = useDirection() === 'ltr' && variant === 'overline';
  const most = Math.min(maxFontSizeMultiplier, use(TextLimit));
  const colors = usePalette();
  const large = useLargeText();
  return (
    <NativeText
      className={classes(
        variant === 'overline' && 'uppercase',
        ALIGNMENTS[align],
        // A shortened text is clipped to its box, and the dots under ي hang below that.
        props.numberOfLines && '-mb-0.5 pb-0.5',
        tracked && 'tracking-widest',
        className,
      )}
      maxFontSizeMultiplier={most}
      style={[
        fontOf(TYPE[variant], most),
        { color: colors[color] },
        ltr && { writingDirection: 'ltr' },
        style,
      ]}
      {...props}
    >
      {large && typeof children === 'string' ? breakable(children) : children}
    </NativeText>
  );
}
