import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { guardPageClose } from '../../services/pageClose';
import { ConfirmSheet } from './ConfirmSheet';

/** While `when` holds, leaving the screen asks first. */
export function LeaveGuard({ when }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState(null);

  usePreventRemove(when, ({ data }) => setExit(data.action));
  useEffect(() => (when ? guardPageClose() : undefined), [when]);

  // A screen that saves and leaves in one go is still marked unsaved at the moment it leaves.
  useEffect(() => {
    if (exit && !when) navigation.dispatch(exit);
  }, [exit, when, navigation]);

  return (
    <ConfirmSheet
      destructive
      visible={when && exit !== null}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      cancelLabel={t('common.keepEditing')}
      confirmLabel={t('common.discard')}
      onConfirm={() => navigation.dispatch(exit)}
      onClose={() => setExit(null)}
    />
  );
}
