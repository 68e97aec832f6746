import { Text as NativeText } from 'react-native';

import { useDirection } from '../../hooks/useDirection';
import colors from '../../theme/colors.json';
import { classes } from '../../utils/classes';

const VARIANTS = {
  title: 'text-title font-bold',
  heading: 'text-heading font-bold',
  section: 'text-section font-bold',
  lead: 'text-lead font-bold',
  body: 'text-body',
  strong: 'text-body font-bold',
  small: 'text-small',
  label: 'text-small font-bold',
  caption: 'text-overline font-semibold',
  overline: 'text-overline font-bold uppercase',
};

// Native swaps left and right by itself in a mirrored layout; the web does not.
const ALIGNMENTS = {
  start: 'text-left web:rtl:text-right',
  center: 'text-center',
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
  ...props
}) {
  // Tracking would pull Arabic's joined letters apart.
  const tracked = useDirection() === 'ltr' && variant === 'overline';
  return (
    <NativeText
      className={classes(
        VARIANTS[variant],
        ALIGNMENTS[align],
        tracked && 'tracking-widest',
        className,
      )}
      style={[{ color: colors[color] }, ltr && { writingDirection: 'ltr' }, style]}
      {...props}
    />
  );
}
