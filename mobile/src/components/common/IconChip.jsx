import { View } from 'react-native';

import { useLargeText } from '../../hooks/useLargeText';
import { TINTS } from '../../theme/tints';
import { classes } from '../../utils/classes';
import { Icon } from './Icon';

/** Decoration, so it gives way to large text unless it is to show `always`. */
export function IconChip({ icon, tint = 'orange', size = 44, always }) {
  if (useLargeText() && !always) return null;
  const { box, color } = TINTS[tint];
  return (
    <View
      className={classes('items-center justify-center rounded-box', box)}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
