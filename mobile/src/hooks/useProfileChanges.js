import { useMutation, useQueryClient } from '@tanstack/react-query';

import { changeProfile, submitProfile } from '../api/profile';
import { profileQuery } from './useProfile';

export function useProfileChanges() {
  const queryClient = useQueryClient();

  function show(changed) {
    queryClient.setQueryData(profileQuery.queryKey, (profile) => ({ ...profile, ...changed }));
    // The zone and the currency decide what most other screens show.
    queryClient.invalidateQueries();
  }

  return {
    save: async (changes) => show(await changeProfile(changes)),
    submission: useMutation({ mutationFn: submitProfile, onSuccess: show }),
  };
}
