import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../common/Card';
import { IconChip } from '../common/IconChip';
import { Text } from '../common/Text';

/** `brief` leaves room for the code and its keypad. */
export function WelcomeHero({ brief }) {
  const { t } = useTranslation();
  return (
    <Card fill="solidNavy" className="mt-2 gap-3">
      <View className="flex-row items-center gap-3">
        <IconChip always icon="home-heart" tint="solidOrange" size={52} />
        <Text variant="overline" color="orange" className="flex-1">
          {t('common.appName')}
        </Text>
      </View>
      <Text role="heading" aria-level={1} variant={brief ? 'heading' : 'title'} color="white">
        {t(brief ? 'signIn.codeTitle' : 'signIn.headline')}
      </Text>
      {!brief && <Text color="on-navy">{t('signIn.pitch')}</Text>}
    </Card>
  );
}
