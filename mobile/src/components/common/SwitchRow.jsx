import { Pressable } from 'react-native';

import { haptics } from '../../services/haptics';
import { classes } from '../../utils/classes';
import { RowText } from './RowText';
import { Toggle } from './Toggle';

/** The whole row is the switch, so that it is large enough for a thumb. */
export function SwitchRow({ label, detail, value, onChange, disabled, className, ...props }) {
  const flip = () => {
    haptics.select();
    onChange(!value);
  };
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={flip}
      className={classes('min-h-touch flex-row items-center gap-3 active:opacity-70', className)}
      {...props}
    >
      <RowText label={label} detail={detail} color={disabled ? 'muted' : 'ink'} />
      <Toggle value={value} disabled={disabled} />
    </Pressable>
  );
}
