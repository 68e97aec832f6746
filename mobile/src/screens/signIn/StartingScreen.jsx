import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/common/Button';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { profileQuery } from '../../hooks/useProfile';
import { signOut } from '../../services/signOut';

/** Shown while we do not know yet whether this account has a profile. */
export default function StartingScreen() {
  const { t } = useTranslation();
  const profile = useQuery({ ...profileQuery, enabled: false });
  return (
    <Screen>
      <View className="flex-1 justify-center gap-4">
        <QueryState query={profile}>{() => null}</QueryState>
        {(profile.isError || profile.isPaused) && (
          <Button variant="link" label={t('common.signOut')} onPress={signOut} />
        )}
      </View>
    </Screen>
  );
}
