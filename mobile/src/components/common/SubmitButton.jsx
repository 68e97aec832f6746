import { useFormState } from 'react-hook-form';

import { submitForm } from '../../hooks/useInputForm';
import { Button } from './Button';
import { ErrorNote } from './ErrorNote';

/** Validates, awaits `onSubmit(values)`, and shows a refusal on its fields or above the button. */
export function SubmitButton({ form, onSubmit, ...button }) {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  return (
    <>
      <ErrorNote error={errors.root?.server} />
      <Button busy={isSubmitting} onPress={() => submitForm(form, onSubmit)} {...button} />
    </>
  );
}
