import { Switch, View } from 'react-native';

import { usePalette } from '../../theme/palette';

/** The picture of a switch; SwitchRow takes the taps. */
export function Toggle({ value, disabled }) {
  const colors = usePalette();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={value}
        disabled={disabled}
        thumbColor={colors.card}
        trackColor={{ false: colors.field, true: colors['navy-ink'] }}
      />
    </View>
  );
}
