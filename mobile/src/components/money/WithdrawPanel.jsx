import { isOpenSettlement } from '@childcare/rules/ledger';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useFromClock } from '../../hooks/useNow';
import { useOnline } from '../../stores/connection';
import { Button } from '../common/Button';
import { Note } from '../common/Note';
import { OfflineHint } from '../common/OfflineHint';

function Shortfall({ wallet: { available, minimum }, reachedAt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = { missing: format.money(minimum - available), minimum: format.money(minimum) };
  const when = useFromClock((now) => reachedAt && format.dayTime(reachedAt, now));
  if (when) {
    return (
      <Note
        tint="navy"
        icon="progress-clock"
        title={t('wallet.reachedAt', { when })}
        message={t('wallet.reachedBy', amounts)}
      />
    );
  }
  return (
    <Note
      icon="progress-clock"
      title={t('wallet.missing', amounts)}
      message={t('wallet.minimum', amounts)}
    >
      <View
        aria-hidden
        className="h-2 flex-row overflow-hidden rounded-full border border-amber-line bg-card"
      >
        <View className="bg-amber" style={{ flex: Math.max(0, available) / minimum }} />
      </View>
    </Note>
  );
}

/** The way to a settlement, or why there is none now. An open settlement is always the latest. */
export function WithdrawPanel({ wallet, latest, minimumReachedAt, onPress }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const online = useOnline();
  const isWaiting = Boolean(latest) && isOpenSettlement(latest);
  const isShort = wallet.available < wallet.minimum;
  return (
    <View className="gap-3">
      <Button
        icon="bank-transfer-out"
        label={t('settlement.request')}
        disabled={!online || isWaiting || isShort}
        onPress={onPress}
      />
      <OfflineHint />
      {isWaiting && (
        <Note
          tint="navy"
          icon="clock-outline"
          title={t('wallet.waiting', { amount: money(latest.amount) })}
          message={t('wallet.oneAtATime')}
        />
      )}
      {isShort && !isWaiting && <Shortfall wallet={wallet} reachedAt={minimumReachedAt} />}
    </View>
  );
}
