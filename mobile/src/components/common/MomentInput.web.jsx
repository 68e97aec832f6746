import { useState } from 'react';

import { fontOf, TYPE } from '../../theme/type';
import { classes } from '../../utils/classes';
import { inputBox } from './FieldFrame';

export function MomentInput({ mode, label, value, min, max, invalid, onChange }) {
  // Half-typed, the browser's input has no value; the last whole one stands until it is complete.
  const [halfTyped, setHalfTyped] = useState(false);
  const change = ({ target }) => {
    setHalfTyped(!target.value);
    if (target.value) onChange(target.value);
  };
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={halfTyped ? '' : value}
      min={min}
      max={max}
      onChange={change}
      onBlur={() => setHalfTyped(false)}
      className={classes(inputBox(invalid), 'w-full min-w-0 !px-1 min-[360px]:!px-3 text-ink')}
      style={{ fontSize: fontOf(TYPE.body).fontSize }}
    />
  );
}
