import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteAccount, readDeletionOutlook } from '../api/profile';
import { endSession } from '../stores/session';
import { showToast } from '../stores/toast';

/** What deleting would do, always read afresh, and the deletion itself. */
export function useAccountDeletion() {
  const { t } = useTranslation();
  const outlook = useQuery({
    queryKey: ['deletion'],
    queryFn: readDeletionOutlook,
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: async () => {
      await endSession();
      showToast(t('settings.deleted'));
    },
  });
  return { outlook, deletion };
}
