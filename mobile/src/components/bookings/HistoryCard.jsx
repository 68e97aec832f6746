import { MINUTE } from '@childcare/rules/durations';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATUS_LOOKS } from '../../config/bookingLooks';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { joinFacts } from '../../utils/joinFacts';
import { Card } from '../common/Card';
import { IconChip } from '../common/IconChip';
import { SectionTitle } from '../common/SectionTitle';
import { Text } from '../common/Text';

export function HistoryCard({ history }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE);
  return (
    <>
      <SectionTitle title={t('bookings.history')} />
      <Card role="list" aria-label={t('bookings.history')} padding="tight" className="gap-3">
        {history.map(({ status, at, by, reason }) => (
          <View key={status} role="listitem" className="flex-row gap-3">
            <IconChip
              always
              icon={STATUS_LOOKS[status].icon}
              tint={STATUS_LOOKS[status].tint}
              size={40}
            />
            <View className="flex-1">
              <Text variant="strong">{t(`bookings.status.${status}`)}</Text>
              <Text variant="small" color="muted">
                {joinFacts(format.dayTime(at, now), t(`bookings.by.${by}`))}
              </Text>
              {reason ? <Text>{reason}</Text> : null}
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}
