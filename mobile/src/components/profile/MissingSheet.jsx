import { useTranslation } from 'react-i18next';

import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';

const FIXES = {
  photoUrl: { icon: 'camera-outline', screen: 'EditProfile' },
  bio: { icon: 'text-account', screen: 'EditProfile' },
  baseHourlyRate: { icon: 'tag-outline', screen: 'Services' },
  availability: { icon: 'clock-outline', screen: 'Availability' },
  qualifications: { icon: 'certificate-outline', screen: 'Qualification' },
};

/** `missing` maps each thing that review needs to its message. */
export function MissingSheet({ missing, onFix, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('profile.incomplete')}
      subtitle={t('profile.incompleteDetail')}
      onClose={onClose}
    >
      {Object.entries(missing).map(([field, message]) => (
        <MenuRow
          key={field}
          icon={FIXES[field].icon}
          label={message}
          onPress={() => onFix(FIXES[field].screen)}
        />
      ))}
    </Sheet>
  );
}
