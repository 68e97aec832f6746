import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

export function TitleBar({ title, subtitle, back, leading, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 px-gutter pb-2 pt-3">
      {back && (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      )}
      {leading}
      <View className="flex-1">
        <Text
          role="heading"
          aria-level={1}
          variant={back ? 'section' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}
