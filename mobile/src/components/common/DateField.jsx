import { FieldFrame } from './FieldFrame';
import { MomentInput } from './MomentInput';

/** `value`, `min` and `max` are "YYYY-MM-DD". */
export function DateField({ label, error, className, ...input }) {
  return (
    <FieldFrame label={label} error={error} className={className}>
      <MomentInput mode="date" label={label} invalid={Boolean(error)} {...input} />
    </FieldFrame>
  );
}
