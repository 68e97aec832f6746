import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorNote } from './ErrorNote';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  disabled,
  error,
  onConfirm,
  onClose,
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNote error={error} />
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel ?? t('common.notNow')} onPress={onClose} />
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={busy}
          disabled={disabled}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet footer={footer} onClose={onClose} {...sheet}>
      {message ? <Text>{message}</Text> : null}
      {children}
    </Sheet>
  );
}
