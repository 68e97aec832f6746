import { quietHoursInput } from '@childcare/rules/inputs/notifications';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../common/Card';
import { ErrorNote } from '../common/ErrorNote';
import { SwitchRow } from '../common/SwitchRow';
import { TimeField } from '../common/TimeField';

export function QuietHoursCard({ value, disabled, onChange }) {
  const { t } = useTranslation();
  // Times that cannot be saved stay on screen, as they are often half of a change.
  const [refused, setRefused] = useState(null);
  const shown = refused ?? value;

  function choose(next) {
    const { success } = quietHoursInput.safeParse(next);
    setRefused(success ? null : next);
    if (success) onChange(next);
  }

  return (
    <Card padding="tight" className="gap-3">
      <SwitchRow
        label={t('alertSettings.quietHours')}
        detail={t('alertSettings.quietDetail')}
        value={value.enabled}
        disabled={disabled}
        onChange={(enabled) => choose({ ...value, enabled })}
      />
      {value.enabled && (
        <View className="flex-row gap-3">
          {['start', 'end'].map((edge) => (
            <TimeField
              key={edge}
              label={t(`alertSettings.${edge}`)}
              value={shown[edge]}
              invalid={Boolean(refused)}
              onChange={(time) => choose({ ...shown, [edge]: time })}
              className="flex-1"
            />
          ))}
        </View>
      )}
      <ErrorNote error={refused && { message: t('problems.quiet_hours_empty') }} />
    </Card>
  );
}
