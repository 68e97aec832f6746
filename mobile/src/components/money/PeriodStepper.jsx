import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

/** `shown` comes from `usePeriod`. */
export function PeriodStepper({ shown }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-left"
        label={t(`earnings.earlier.${shown.period}`)}
        onPress={shown.stepBack}
      />
      <Text variant="lead" align="center" aria-live="polite" className="flex-1">
        {shown.label}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t(`earnings.later.${shown.period}`)}
        disabled={shown.isCurrent}
        onPress={shown.stepForward}
      />
    </View>
  );
}
