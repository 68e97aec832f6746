import { useTranslation } from 'react-i18next';

import { Note } from '../common/Note';

const TINTS = { draft: 'navy', pending: 'amber', suspended: 'red' };

/** What the profile's status means, and what the operator wrote about it. */
export function ReviewStatus({ profile: { status, statusNote } }) {
  const { t } = useTranslation();
  return (
    <>
      {statusNote ? (
        <Note icon="message-alert-outline" title={t('profile.operatorNote')} message={statusNote} />
      ) : null}
      {status in TINTS && (
        <Note
          tint={TINTS[status]}
          icon="information-outline"
          message={t(`profile.statusDetail.${status}`)}
        />
      )}
    </>
  );
}
