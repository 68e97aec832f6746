import { FieldFrame } from './FieldFrame';
import { MomentInput } from './MomentInput';

/** "HH:mm". As the `end` of a range, midnight is "24:00". `name` replaces the spoken label. */
export function TimeField({
  label,
  name = label,
  value,
  onChange,
  end,
  error,
  invalid,
  className,
}) {
  return (
    <FieldFrame label={label} error={error} className={className}>
      <MomentInput
        mode="time"
        label={name}
        invalid={Boolean(error || invalid)}
        value={value === '24:00' ? '00:00' : value}
        onChange={(time) => onChange(end && time === '00:00' ? '24:00' : time)}
      />
    </FieldFrame>
  );
}
