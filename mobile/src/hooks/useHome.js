import { useQuery } from '@tanstack/react-query';

import { readHome } from '../api/home';

export const useHome = () => useQuery({ queryKey: ['home'], queryFn: readHome });
