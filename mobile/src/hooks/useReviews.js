import { readReviews } from '../api/reviews';
import { usePagedQuery } from './usePagedQuery';

export const useReviews = () => usePagedQuery({ queryKey: ['reviews'], readPage: readReviews });
