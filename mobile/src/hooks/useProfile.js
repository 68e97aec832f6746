import { useQuery } from '@tanstack/react-query';

import { readProfile } from '../api/profile';

export const profileQuery = { queryKey: ['profile'], queryFn: readProfile };

/** The signed-in provider. Its data is always there on the screens behind onboarding. */
export const useProfile = () => useQuery(profileQuery);
