import { newProfileInput } from '@childcare/rules/inputs/profile';
import { useQueryClient } from '@tanstack/react-query';

import { createProfile } from '../api/profile';
import { openScreen } from '../services/navigator';
import { proposeRegion } from '../services/region';
import { currentLanguage } from '../stores/settings';
import { useInputForm } from './useInputForm';
import { profileQuery } from './useProfile';

export function useOnboarding() {
  const queryClient = useQueryClient();
  const form = useInputForm(newProfileInput, {
    type: 'nanny',
    displayName: '',
    city: '',
    bio: '',
    languages: [currentLanguage()],
    photoUrl: null,
    ...proposeRegion(),
  });

  async function create(values) {
    const profile = await createProfile(values);
    openScreen('Profile');
    queryClient.setQueryData(profileQuery.queryKey, profile);
  }

  return { form, create };
}
