import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

export function Stepper({ label, detail, value, min, max, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={label} className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="section" align="center" className="min-w-9">
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
