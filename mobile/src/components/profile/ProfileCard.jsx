import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
import { classes } from '../../utils/classes';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

const STATUS_TINTS = { draft: 'grey', pending: 'amber', approved: 'green', suspended: 'red' };

export function ProfileCard({ profile, onEdit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const large = useLargeText();
  const { displayName, type, city, status, bio, yearsExperience } = profile;
  const experience = yearsExperience
    ? t('format.years', { count: yearsExperience })
    : t('profile.noExperience');
  // Other programs may store a language by its name instead of its code.
  const languages = profile.languages.map(
    (code) => t('provider.spoken', { returnObjects: true })[code] ?? code,
  );

  return (
    <Card className="gap-3">
      <View className={classes('gap-4', !large && 'flex-row items-center')}>
        <Avatar always name={displayName} url={profile.photoUrl} size={72} />
        <View className="shrink gap-1">
          <Text variant="lead">{displayName}</Text>
          <Text variant="small" color="muted">
            {format.list([t(`provider.types.${type}`), city])}
          </Text>
          <Pill
            className="self-start"
            tint={STATUS_TINTS[status]}
            label={t(`profile.status.${status}`)}
          />
        </View>
      </View>
      <Text align="own" color={bio ? 'ink' : 'muted'}>
        {bio || t('profile.noBio')}
      </Text>
      <DetailRow icon="briefcase-outline" label={t('profile.experience')} value={experience} />
      {languages.length > 0 && (
        <DetailRow icon="translate" label={t('profile.languages')} value={format.list(languages)} />
      )}
      <Button
        compact
        variant="secondary"
        icon="pencil-outline"
        label={t('profile.edit')}
        onPress={onEdit}
      />
    </Card>
  );
}
