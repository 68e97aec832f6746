import { typedAmount } from '@childcare/rules/inputs/fields';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useFormState } from 'react-hook-form';
import * as z from 'zod';

import { press, renderScreen, typeInto } from '../../../test/render';
import { useInputForm } from '../../hooks/useInputForm';
import { navigationRef } from '../../services/navigator';
import { AmountField } from './AmountField';
import { LeaveGuard } from './LeaveGuard';
import { Sheet } from './Sheet';
import { SubmitButton } from './SubmitButton';

function PriceForm({ navigation, onSave }) {
  const form = useInputForm(z.object({ price: typedAmount('SAR') }), { price: '' });
  const { isDirty } = useFormState({ control: form.control });
  async function save(values) {
    await onSave(values);
    form.reset();
    navigation.goBack();
  }
  return (
    <>
      <AmountField control={form.control} name="price" label="Price" />
      <SubmitButton form={form} label="Save" onSubmit={save} />
      <LeaveGuard when={isDirty} />
    </>
  );
}

const route = () => navigationRef.getCurrentRoute().name;

async function typePrice(text, onSave) {
  await renderScreen(<PriceForm onSave={onSave} />);
  await typeInto('Price', text);
}

test('an amount in Arabic digits is saved in minor units, and the screen closes unasked', async () => {
  const onSave = jest.fn();
  await typePrice('٨٠٫٥٠', onSave);
  await press('Save');
  await waitFor(() => expect(route()).toBe('Previous'));
  expect(onSave.mock.calls).toEqual([[{ price: 8050 }]]);
});

test('a refusal is shown whether or not it names a field of the form, and loses nothing', async () => {
  await typePrice('80', () =>
    Promise.reject({ fields: { price: 'Too dear', currency: 'Locked' } }),
  );
  await press('Save');
  expect(await screen.findByText('Too dear')).toBeOnTheScreen();
  expect(screen.getByText('Locked')).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('80');
});

test('leaving with unsaved text asks first', async () => {
  await typePrice('80');
  act(() => navigationRef.goBack());
  await press('Keep editing');
  expect(route()).toBe('Tested');
  act(() => navigationRef.goBack());
  await press('Discard');
  await waitFor(() => expect(route()).toBe('Previous'));
});

test('closing a sheet with unsaved text asks first', async () => {
  const onClose = jest.fn();
  await renderScreen(<Sheet dirty title="Add-on" onClose={onClose} />);
  await press('Close');
  expect(onClose).not.toHaveBeenCalled();
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});
