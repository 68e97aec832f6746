import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { SwitchRow } from '../common/SwitchRow';

/** A row at either end of the list gets no `onUp` or no `onDown`. */
export function ServiceRow({ service, busy, onActive, onUp, onDown, onEdit, onRemove }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, price, unit, active } = service;
  const facts = [
    format.money(price),
    t(`services.units.${unit}`),
    !active && t('services.switchedOff'),
  ];
  return (
    <Card padding="row" className="gap-1">
      <SwitchRow
        label={name}
        detail={facts.filter(Boolean).join(' · ')}
        value={active}
        onChange={(on) => !busy && onActive(on)}
      />
      <View className="-mx-2 -mb-1 flex-row">
        <IconButton
          variant="plain"
          icon="arrow-up"
          label={t('services.moveUp', { name })}
          disabled={busy || !onUp}
          onPress={onUp}
        />
        <IconButton
          variant="plain"
          icon="arrow-down"
          label={t('services.moveDown', { name })}
          disabled={busy || !onDown}
          onPress={onDown}
        />
        <View className="flex-1" />
        <IconButton
          variant="plain"
          icon="pencil-outline"
          label={t('services.editNamed', { name })}
          onPress={onEdit}
        />
        <IconButton
          variant="danger"
          icon="trash-can-outline"
          label={t('services.removeNamed', { name })}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}
