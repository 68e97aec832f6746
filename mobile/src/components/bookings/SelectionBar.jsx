import { MINUTE } from '@childcare/rules/durations';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { shortcutFor } from '../../utils/severalBookings';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { ActionButtons } from './ActionButtons';

/** A centre's way into and out of selecting several. */
export function SelectButton({ selection, bookings }) {
  const { t } = useTranslation();
  const { data: provider } = useProfile();
  if (selection.active) {
    return <IconButton icon="close" label={t('bookings.stopSelecting')} onPress={selection.end} />;
  }
  if (provider.type !== 'centre' || bookings.length < 2) return null;
  return (
    <IconButton
      icon="checkbox-multiple-marked-outline"
      label={t('bookings.selectSeveral')}
      onPress={() => selection.choose([])}
    />
  );
}

/** Acts on the selection. Its shortcut picks all that are ready for the first `offered` action. */
export function SelectionBar({ selection, bookings, offered, actions }) {
  const { t } = useTranslation();
  const { capacity } = useProfile().data;
  const { name, picked } = shortcutFor(offered[0], bookings, { capacity, now: useNow(MINUTE) });
  return (
    <>
      <View className="-my-1 flex-row items-center gap-2">
        <Text variant="strong" aria-live="polite" className="grow">
          {t('bookings.selected', { number: selection.chosen.length })}
        </Text>
        <Button
          compact
          variant="link"
          className="shrink"
          disabled={picked.length === 0}
          label={t(`bookings.selectAll.${name}`, { number: picked.length })}
          onPress={() => selection.choose(picked)}
        />
      </View>
      <ActionButtons offered={offered} bookings={selection.chosen} actions={actions} />
    </>
  );
}
