import { MAX_COUNT } from '@childcare/rules/limits';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFromClock } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { serverNow } from '../../stores/clock';
import { canTake } from '../../utils/bookings';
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

/** Acts on the selection. Its shortcut picks all that the first `offered` action is open to. */
export function SelectionBar({ selection, bookings, offered, actions }) {
  const { t } = useTranslation();
  const readyAt = (now) =>
    bookings
      .filter((booking) => canTake(booking, offered[0], now))
      .slice(0, MAX_COUNT.bookingsAtOnce);
  const readyCount = useFromClock((now) => readyAt(now).length);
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
          disabled={readyCount === 0}
          label={t(`bookings.selectAll.${offered[0]}`, { number: readyCount })}
          onPress={() => selection.choose(readyAt(serverNow()))}
        />
      </View>
      <ActionButtons offered={offered} bookings={selection.chosen} actions={actions} />
    </>
  );
}
