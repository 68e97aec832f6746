import { useController } from 'react-hook-form';

import { SwitchRow } from './SwitchRow';

export function SwitchField({ control, name, ...row }) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...row} />;
}
