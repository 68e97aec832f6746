import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuRow } from '../common/MenuRow';
import { SectionTitle } from '../common/SectionTitle';

const ICONS = {
  Earnings: 'chart-bar',
  Wallet: 'wallet-outline',
  Availability: 'calendar-clock-outline',
  Services: 'tag-outline',
  Reviews: 'star-outline',
  Profile: 'account-outline',
  Settings: 'cog-outline',
};

export function HomeMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="gap-2">
      <SectionTitle title={t('home.business')} />
      <View className="gap-2 sm:flex-row sm:flex-wrap">
        {Object.entries(ICONS).map(([screen, icon]) => (
          <View key={screen} className="sm:grow sm:basis-[40%]">
            <MenuRow
              icon={icon}
              label={t(`home.menu.${screen}.label`)}
              detail={t(`home.menu.${screen}.detail`)}
              onPress={() => navigation.navigate(screen)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
