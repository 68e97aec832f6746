import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLargeText } from '../../hooks/useLargeText';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A `badge`, such as a status, goes under the title, where it takes none of a long name's room. */
export function TitleBar({ title, subtitle, badge, back, leading, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const large = useLargeText();
  return (
    <View className="flex-row items-center gap-3 px-gutter pb-2 pt-3 sm:pb-4 sm:pt-8">
      {back && (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      )}
      {leading}
      <View className="flex-1">
        <Text
          role="heading"
          aria-level={1}
          variant={back || large ? 'section' : 'title'}
          numberOfLines={2}
        >
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {badge}
          {subtitle ? (
            <Text variant="small" color="muted" className="max-w-full">
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      {action}
    </View>
  );
}
