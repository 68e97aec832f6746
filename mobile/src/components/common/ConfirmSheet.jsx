import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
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
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          className="flex-1"
          label={cancelLabel ?? t('common.notNow')}
          onPress={onClose}
        />
        <Button
          variant={destructive ? 'danger' : 'primary'}
          className="flex-1"
          label={confirmLabel}
          busy={busy}
          disabled={disabled}
          onPress={onConfirm}
        />
      </View>
    </>
  );
  return (
    <Sheet footer={footer} onClose={onClose} {...sheet}>
      {message ? <Text>{message}</Text> : null}
      {children}
    </Sheet>
  );
}
