import { useFormat } from '../../hooks/useFormat';
import { TextField } from './TextField';

/** Holds the amount as typed; the form's schema turns it into minor units. */
export function AmountField(props) {
  const { currencySign } = useFormat();
  return <TextField ltr inputMode="decimal" suffix={currencySign} {...props} />;
}
