import { wordIssues } from '@childcare/rules/inputs/wording';
import { zodResolver } from '@hookform/resolvers/zod';
import { get, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { haptics } from '../services/haptics';

/** A form checked by one of the shared input schemas, with its problems in the user's language. */
export function useInputForm(schema, defaultValues, options) {
  const { t } = useTranslation();
  return useForm({
    resolver: zodResolver(schema, { error: wordIssues(t) }),
    defaultValues,
    ...options,
  });
}

/** Puts a refusal's `fields` on the form, and whatever has no field there under `root.server`. */
function showRefusal(form, error) {
  const problems = Object.entries(error.fields ?? {});
  const unplaced = problems.length === 0 ? [error.message] : [];
  for (const [path, message] of problems) {
    if (get(form.getValues(), path) === undefined) unplaced.push(message);
    else form.setError(path, { type: 'server', message }, { shouldFocus: true });
  }
  if (unplaced.length > 0)
    form.setError('root.server', { type: 'server', message: unplaced.join('\n') });
}

export function submitForm(form, send) {
  return form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      haptics.error();
      showRefusal(form, error);
    }
  }, haptics.error)();
}
