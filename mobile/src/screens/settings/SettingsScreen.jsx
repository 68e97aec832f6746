import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { LanguagePills } from '../../components/common/LanguagePills';
import { MenuRow } from '../../components/common/MenuRow';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { Text } from '../../components/common/Text';
import { DeletionSheet } from '../../components/settings/DeletionSheet';
import { useProfile } from '../../hooks/useProfile';
import { openScreen } from '../../services/navigator';
import { signOut } from '../../services/signOut';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  function leaveFor(screen) {
    close();
    openScreen(screen);
  }

  return (
    <Screen title={t('settings.title')}>
      <Card className="gap-3">
        <SectionTitle title={t('common.language')} />
        <LanguagePills />
      </Card>
      <MenuRow
        icon="bell-outline"
        label={t('settings.notifications')}
        detail={t('settings.notificationsDetail')}
        onPress={() => openScreen('NotificationSettings')}
      />
      <Card className="gap-3">
        <SectionTitle title={t('settings.account')} />
        <View>
          <Text variant="small" color="muted">
            {t('settings.signedInAs')}
          </Text>
          <Text ltr variant="strong">
            {profile.contact}
          </Text>
        </View>
        <Button
          variant="secondary"
          icon="logout"
          label={t('common.signOut')}
          onPress={() => setAsking('signOut')}
        />
        <Button
          variant="dangerSoft"
          icon="trash-can-outline"
          label={t('settings.delete')}
          onPress={() => setAsking('delete')}
        />
      </Card>
      <ConfirmSheet
        visible={asking === 'signOut'}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('common.signOut')}
        onConfirm={signOut}
        onClose={close}
      />
      {asking === 'delete' && <DeletionSheet onOpen={leaveFor} onClose={close} />}
    </Screen>
  );
}
