import { Pressable } from 'react-native';

import { useLargeText } from '../../hooks/useLargeText';
import { classes } from '../../utils/classes';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { box: 'border-orange bg-orange', color: 'on-orange' },
  navy: { box: 'border-navy-ink bg-navy', color: 'white' },
  secondary: { box: 'border-field bg-card', color: 'navy-ink' },
  danger: { box: 'border-danger bg-danger', color: 'white' },
  dangerSoft: { box: 'border-red-line bg-red-tint', color: 'red' },
  link: { box: 'border-transparent bg-transparent', color: 'navy-ink' },
};
const DISABLED = { box: 'border-line bg-page', color: 'muted' };

/** 54 high, or 44 when `compact`. While `busy` it shows a spinner and ignores taps. */
export function Button({
  label,
  icon,
  variant = 'primary',
  compact,
  busy = false,
  disabled = false,
  className,
  onPress,
  ...props
}) {
  const roomForIcon = !useLargeText();
  const look = VARIANTS[variant];
  const box = disabled && variant !== 'link' ? DISABLED.box : look.box;
  const color = disabled ? DISABLED.color : look.color;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={classes(
        'flex-row items-center justify-center gap-2 rounded-control border py-2 active:opacity-70',
        compact ? 'min-h-touch px-3' : 'min-h-control px-4',
        box,
        className,
      )}
      {...props}
    >
      {busy ? (
        <Spinner color={color} />
      ) : (
        icon && roomForIcon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="strong" color={color} align="center" className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
