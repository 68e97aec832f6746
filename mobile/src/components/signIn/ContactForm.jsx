import { contactText } from '@childcare/rules/inputs/auth';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { submitForm, useInputForm } from '../../hooks/useInputForm';
import { Card } from '../common/Card';
import { SubmitButton } from '../common/SubmitButton';
import { TextField } from '../common/TextField';

const schema = z.object({ target: contactText });

export function ContactForm({ initial = '', onSubmit }) {
  const { t } = useTranslation();
  const form = useInputForm(schema, { target: initial });
  // The server names the field `phone` or `email`; here they are one.
  const send = ({ target }) =>
    onSubmit(target).catch((error) => {
      const [problem] = Object.values(error.fields);
      throw problem ? { fields: { target: problem } } : error;
    });

  return (
    <Card className="gap-4">
      <TextField
        ltr
        grouped
        control={form.control}
        name="target"
        label={t('signIn.contact')}
        hint={t('signIn.contactHint')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm(form, send)}
      />
      <SubmitButton form={form} label={t('signIn.sendCode')} onSubmit={send} />
    </Card>
  );
}
