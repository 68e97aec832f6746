import { http } from './http';

export const readHome = () => http.get('/home');
