import { http } from './http';

export const readReviews = (cursor) => http.get('/reviews', { params: { cursor } });
