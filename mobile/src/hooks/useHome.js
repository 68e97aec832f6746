import { useQuery } from '@tanstack/react-query';

import { readHome } from '../api/home';

export const useHome = (options) => useQuery({ queryKey: ['home'], queryFn: readHome, ...options });
