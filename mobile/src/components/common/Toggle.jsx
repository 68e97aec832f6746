import { Switch, View } from 'react-native';

import colors from '../../theme/colors.json';

/** The picture of a switch; SwitchRow takes the taps. */
export function Toggle({ value, disabled }) {
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={value}
        disabled={disabled}
        thumbColor={colors.white}
        trackColor={{ false: colors.field, true: colors.navy }}
      />
    </View>
  );
}
