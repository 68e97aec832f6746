import { View } from 'react-native';

import { classes } from '../../utils/classes';
import { inputBox } from './FieldFrame';
import { Icon } from './Icon';
import { Input } from './Input';

export function SearchBox({ label, value, onChange }) {
  return (
    <View className="justify-center">
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        inputMode="search"
        className={classes(inputBox(), 'py-3')}
      />
      {value === '' && (
        <View className="pointer-events-none absolute end-4 bg-card">
          <Icon name="magnify" color="muted" />
        </View>
      )}
    </View>
  );
}
