import { View } from 'react-native';

import { TINTS } from '../../theme/tints';
import { classes } from '../../utils/classes';
import { Icon } from './Icon';

export function IconChip({ icon, tint = 'orange', size = 44 }) {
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
