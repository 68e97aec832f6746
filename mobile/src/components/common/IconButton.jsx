import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { classes } from '../../utils/classes';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';

const VARIANTS = {
  outline: { box: 'border-line bg-card', color: 'navy-ink' },
  plain: { box: 'border-transparent bg-transparent', color: 'navy-ink' },
  primary: { box: 'border-orange bg-orange', color: 'on-orange' },
  onNavy: { box: 'border-navy-raised bg-navy-raised', color: 'white' },
  danger: { box: 'border-transparent bg-transparent', color: 'red' },
};

/** A round 44-point button. `label` is what a screen reader says. */
export function IconButton({
  icon,
  label,
  count,
  variant = 'outline',
  disabled,
  className,
  onPress,
  ...props
}) {
  const { t } = useTranslation();
  const { box, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={count ? t('common.withCount', { label, number: count }) : label}
      disabled={disabled}
      onPress={() => onPress()}
      className={classes(
        'h-touch w-touch items-center justify-center rounded-full border active:opacity-70',
        disabled ? 'opacity-40' : 'opacity-100',
        box,
        className,
      )}
      {...props}
    >
      <Icon name={icon} color={color} />
      <CountBadge count={count} className="absolute -end-1 -top-1" />
    </Pressable>
  );
}
