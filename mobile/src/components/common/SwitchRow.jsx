import { Pressable } from 'react-native';

import { useLargeText } from '../../hooks/useLargeText';
import { haptics } from '../../services/haptics';
import { classes } from '../../utils/classes';
import { RowText } from './RowText';
import { Text } from './Text';
import { Toggle } from './Toggle';

/** The whole row is the switch, so that it is large enough for a thumb. */
export function SwitchRow({ label, detail, value, onChange, disabled, className, ...props }) {
  const large = useLargeText();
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
      className={classes(
        'min-h-touch flex-row flex-wrap content-center items-center gap-x-3 active:opacity-70',
        className,
      )}
      {...props}
    >
      <RowText label={label} detail={!large && detail} color={disabled ? 'muted' : 'ink'} />
      <Toggle value={value} disabled={disabled} />
      {large && detail ? (
        <Text variant="small" color="muted" className="w-full">
          {detail}
        </Text>
      ) : null}
    </Pressable>
  );
}
