import { classes } from '../../utils/classes';
import { inputBox } from './FieldFrame';
import { Input } from './Input';

export function SearchBox({ label, value, onChange }) {
  return (
    <Input
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      inputMode="search"
      className={classes(inputBox(), 'py-3')}
    />
  );
}
