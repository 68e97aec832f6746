import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountDeletion } from '../../hooks/useAccountDeletion';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../stores/connection';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Note } from '../common/Note';
import { QueryState } from '../common/QueryState';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';

const BLOCKS = {
  bookings_open: { screen: 'Bookings', label: 'settings.openBookings' },
  settlement_open: { screen: 'Wallet', label: 'settings.openWallet' },
};

function Consequences({ outlook, consent, onConsent, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { blockedBy, message, balance, openRequests } = outlook;
  if (blockedBy) {
    const { screen, label } = BLOCKS[blockedBy];
    return (
      <Note role="alert" icon="lock-outline" title={t('settings.blocked')} message={message}>
        <Button compact variant="secondary" label={t(label)} onPress={() => onOpen(screen)} />
      </Note>
    );
  }
  return (
    <>
      <Text>{t('settings.deleteMessage')}</Text>
      {openRequests > 0 && <Text>{t('settings.openRequests', { count: openRequests })}</Text>}
      {balance > 0 && (
        <Note
          icon="wallet-outline"
          title={t('settings.balance', { amount: format.money(balance) })}
          message={t('settings.balanceDetail')}
        >
          <SwitchRow label={t('settings.balanceConsent')} value={consent} onChange={onConsent} />
        </Note>
      )}
    </>
  );
}

export function DeletionSheet({ onOpen, onClose }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { outlook, deletion } = useAccountDeletion();
  const [consent, setConsent] = useState(false);
  const allowed = outlook.data?.blockedBy === null && (consent || outlook.data.balance <= 0);

  return (
    <ConfirmSheet
      destructive
      title={t('settings.deleteTitle')}
      confirmLabel={t('settings.deleteForGood')}
      disabled={!allowed || !online}
      busy={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      {online ? (
        <QueryState query={outlook}>
          {(data) => (
            <Consequences outlook={data} consent={consent} onConsent={setConsent} onOpen={onOpen} />
          )}
        </QueryState>
      ) : (
        <Note icon="cloud-off-outline" message={t('common.needsConnection')} />
      )}
    </ConfirmSheet>
  );
}
