import { useController } from 'react-hook-form';

import { ChoicePills } from './ChoicePills';
import { FieldFrame } from './FieldFrame';

export function ChoiceField({ control, name, label, hint, ...pills }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChoicePills label={label} value={field.value} onChange={field.onChange} {...pills} />
    </FieldFrame>
  );
}
