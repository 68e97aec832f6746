import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
import { showToast } from '../../stores/toast';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconChip } from '../common/IconChip';
import { IconLine } from '../common/IconLine';
import { Note } from '../common/Note';
import { Text } from '../common/Text';

function EmergencyCall({ name, phone }) {
  const { t } = useTranslation();
  const large = useLargeText();
  const call = () =>
    openURL(`tel:${phone}`).catch(() => showToast(t('bookings.care.cannotCall'), 'error'));
  return (
    <Pressable
      role="button"
      onPress={call}
      className="min-h-control flex-row items-center gap-3 rounded-control border border-navy-line bg-navy-tint px-4 py-2 active:opacity-70"
    >
      <View className="flex-1">
        <Text variant="small" color="navy-ink">
          {t('bookings.care.emergency')}
        </Text>
        {name ? <Text variant="strong">{name}</Text> : null}
        <Text ltr>{phone}</Text>
      </View>
      {!large && (
        <View className="h-touch w-touch items-center justify-center rounded-full bg-navy">
          <Icon name="phone" color="white" />
        </View>
      )}
    </Pressable>
  );
}

function CareNotes({ child: { allergies, medicalNotes, emergencyName, emergencyPhone } }) {
  const { t } = useTranslation();
  return (
    <>
      {allergies ? (
        <Note tint="red" icon="alert" title={t('bookings.care.allergies')}>
          <Text variant="lead" color="red">
            {allergies}
          </Text>
        </Note>
      ) : (
        <IconLine icon="information-outline" text={t('bookings.care.noAllergies')} />
      )}
      {medicalNotes ? (
        <Note icon="medical-bag" title={t('bookings.care.medical')}>
          <Text>{medicalNotes}</Text>
        </Note>
      ) : null}
      {emergencyPhone ? (
        <EmergencyCall name={emergencyName} phone={emergencyPhone} />
      ) : (
        <IconLine icon="phone-off-outline" text={t('bookings.care.noEmergency')} />
      )}
    </>
  );
}

export function ChildName({ child }) {
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-3">
      <IconChip icon="baby-face-outline" size={40} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="lead" className="max-w-full">
          {child.name}
        </Text>
        <Text color="muted">{format.age(child.ageMonths)}</Text>
      </View>
    </View>
  );
}

/** A child with their medical and emergency data. */
export function ChildCard({ child }) {
  return (
    <Card padding="tight" className="gap-3">
      <ChildName child={child} />
      <CareNotes child={child} />
    </Card>
  );
}
