import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { Note } from '../common/Note';
import { Text } from '../common/Text';

const BANNERS = {
  draft: { tint: 'amber', icon: 'shield-alert-outline', screen: 'Profile', variant: 'primary' },
  pending: { tint: 'amber', icon: 'shield-sync-outline', screen: 'Profile', variant: 'secondary' },
  suspended: { tint: 'red', icon: 'shield-off-outline', screen: 'Profile', variant: 'secondary' },
  paused: {
    tint: 'amber',
    icon: 'pause-circle-outline',
    screen: 'Availability',
    variant: 'secondary',
  },
};

/** Says why no requests are coming, if that is so. */
export function StatusBanner({ provider: { status, paused, statusNote } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = status === 'approved' && paused ? 'paused' : status;
  if (state === 'approved') return null;

  const { tint, icon, screen, variant } = BANNERS[state];
  return (
    <Note
      tint={tint}
      icon={icon}
      title={t(`home.banner.${state}.title`)}
      message={t(`home.banner.${state}.message`)}
    >
      {statusNote && state !== 'paused' ? (
        <Text>{t('home.reviewerNote', { note: statusNote })}</Text>
      ) : null}
      <Button
        compact
        variant={variant}
        label={t(`home.banner.${state}.action`)}
        onPress={() => navigation.navigate(screen)}
      />
    </Note>
  );
}
