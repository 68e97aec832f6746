import { signInCode } from '@childcare/rules/inputs/auth';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';

import { useFormat } from '../../hooks/useFormat';
import { submitForm, useInputForm } from '../../hooks/useInputForm';
import { useFromClock } from '../../hooks/useNow';
import { showToast } from '../../stores/toast';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ErrorNote } from '../common/ErrorNote';
import { SubmitButton } from '../common/SubmitButton';
import { Text } from '../common/Text';
import { CodeCells } from './CodeCells';

const schema = z.object({ code: signInCode });

function ResendButton({ resendAt, ...button }) {
  const { t } = useTranslation();
  const format = useFormat();
  const time = useFromClock(
    (now) => now < resendAt && format.countdown(Math.min(resendAt - now, 60_000)),
  );
  const label = time ? t('signIn.resendIn', { time }) : t('signIn.resend');
  return <Button compact variant="link" label={label} disabled={Boolean(time)} {...button} />;
}

export function CodeForm({ target, resendAt, onSubmit, onResend, onChangeTarget }) {
  const { t } = useTranslation();
  const form = useInputForm(schema, { code: '' }, { reValidateMode: 'onSubmit' });
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => {
      form.reset();
      showToast(t('signIn.resent'));
    },
  });
  const send = ({ code }) => onSubmit(code);

  return (
    <Card className="gap-4">
      <View>
        <Text color="muted">{t('signIn.sentTo')}</Text>
        <Text ltr variant="lead">
          {target}
        </Text>
      </View>
      <CodeCells
        control={form.control}
        label={t('signIn.code')}
        onComplete={() => submitForm(form, send)}
      />
      <SubmitButton form={form} label={t('signIn.submit')} onSubmit={send} />
      <ErrorNote error={resend.error} />
      <View>
        <ResendButton resendAt={resendAt} busy={resend.isPending} onPress={resend.mutate} />
        <Button compact variant="link" label={t('signIn.changeContact')} onPress={onChangeTarget} />
      </View>
    </Card>
  );
}
