import { Pressable, View } from 'react-native';

import { useLargeText } from '../../hooks/useLargeText';
import { TINTS } from '../../theme/tints';
import { classes } from '../../utils/classes';

const FILLS = {
  plain: 'border-line bg-card',
  cream: 'border-cream-line bg-cream',
  unread: 'border-amber-line bg-cream',
  solidNavy: 'border-navy bg-navy',
  solidOrange: 'border-orange bg-orange',
};
const PADDINGS = { normal: 'p-5', tight: 'p-4', row: 'px-4 py-3', none: '' };
const SLIM_PADDINGS = { normal: 'p-3', tight: 'p-3', row: 'p-3', none: '' };

/** `fill` is one of FILLS or a tint. With `onPress` the whole card is one button. */
export function Card({ fill = 'plain', padding = 'normal', onPress, className, ...props }) {
  const paddings = useLargeText() ? SLIM_PADDINGS : PADDINGS;
  const look = classes(
    'rounded-card border shadow-card',
    FILLS[fill] ?? TINTS[fill].box,
    paddings[padding],
    className,
  );
  if (!onPress) return <View className={look} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={classes(look, 'active:opacity-70')}
      {...props}
    />
  );
}
