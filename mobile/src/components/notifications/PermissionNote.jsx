import { useTranslation } from 'react-i18next';

import { openScreen } from '../../services/navigator';
import { askPermission } from '../../services/notifications/permission';
import { systemAlerts } from '../../services/notifications/systemAlerts';
import { usePermissionStore } from '../../stores/alerts';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Note } from '../common/Note';

const postpone = () => usePermissionStore.setState({ postponed: true });

/** Says what alerts are for before the system asks, since it asks only once. */
function Invitation({ onHome }) {
  const { t } = useTranslation();
  return (
    <Note
      tint="navy"
      icon="bell-ring-outline"
      title={t('alertPermission.askTitle')}
      message={t('alertPermission.askMessage')}
    >
      <ButtonRow>
        <Button compact variant="navy" label={t('alertPermission.allow')} onPress={askPermission} />
        {onHome && <Button compact variant="link" label={t('common.notNow')} onPress={postpone} />}
      </ButtonRow>
    </Note>
  );
}

function Denied({ onHome }) {
  const { t } = useTranslation();
  // A browser's settings cannot be opened, so the app's own explain the way there.
  const open = systemAlerts.openSettings ?? (onHome && (() => openScreen('NotificationSettings')));
  return (
    <Note
      icon="bell-off-outline"
      title={t('alertPermission.deniedTitle')}
      message={t(open ? 'alertPermission.deniedMessage' : 'alertPermission.deniedInBrowser')}
    >
      {open && (
        <Button
          compact
          variant="secondary"
          label={t('alertPermission.openSettings')}
          onPress={open}
        />
      )}
    </Note>
  );
}

/** What stands between this device and system alerts, if anything. Home asks once `inviting`. */
export function PermissionNote({ onHome = false, inviting = true }) {
  const { t } = useTranslation();
  const { permission, postponed } = usePermissionStore();

  if (permission === 'denied') return <Denied onHome={onHome} />;
  if (permission === 'undetermined' && inviting && !(onHome && postponed)) {
    return <Invitation onHome={onHome} />;
  }
  if (permission !== 'unsupported' || onHome) return null;
  return <Note icon="bell-off-outline" message={t('alertPermission.unsupported')} />;
}
