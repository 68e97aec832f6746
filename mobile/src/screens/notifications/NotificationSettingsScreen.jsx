import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/common/Card';
import { IconChip } from '../../components/common/IconChip';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { SwitchRow } from '../../components/common/SwitchRow';
import { ConnectionCard } from '../../components/notifications/ConnectionCard';
import { PermissionNote } from '../../components/notifications/PermissionNote';
import { QuietHoursCard } from '../../components/notifications/QuietHoursCard';
import { KINDS } from '../../config/notificationKinds';
import { useAlertSettings } from '../../hooks/useAlertSettings';
import { useOnline } from '../../stores/connection';

function Choices({ settings, change }) {
  const { t } = useTranslation();
  const disabled = !useOnline();
  const { kinds, fallback, fallbackTo, quietHours } = settings;

  return (
    <>
      <Card padding="tight">
        <SwitchRow
          label={t(fallbackTo?.includes('@') ? 'alertSettings.mailMe' : 'alertSettings.textMe')}
          detail={t(fallbackTo ? 'alertSettings.fallbackDetail' : 'alertSettings.noGateway', {
            to: fallbackTo,
          })}
          value={fallback && Boolean(fallbackTo)}
          disabled={disabled || !fallbackTo}
          onChange={(on) => change({ fallback: on })}
        />
      </Card>
      <QuietHoursCard
        value={quietHours}
        disabled={disabled}
        onChange={(hours) => change({ quietHours: hours })}
      />
      <SectionTitle title={t('alertSettings.alertMeAbout')} />
      <Card padding="tight" className="gap-2">
        {Object.entries(KINDS).map(([kind, { icon, tint }]) => (
          <View key={kind} className="flex-row items-center gap-3">
            <IconChip icon={icon} tint={tint} size={36} />
            <SwitchRow
              label={t(`notifications.kinds.${kind}`)}
              value={kinds[kind]}
              disabled={disabled}
              onChange={(on) => change({ kinds: { [kind]: on } })}
              className="flex-1"
            />
          </View>
        ))}
      </Card>
    </>
  );
}

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { query, settings, change } = useAlertSettings();
  return (
    <Screen title={t('alertSettings.title')} subtitle={t('alertSettings.subtitle')}>
      <PermissionNote />
      <ConnectionCard />
      <QueryState query={query}>{() => <Choices settings={settings} change={change} />}</QueryState>
    </Screen>
  );
}
