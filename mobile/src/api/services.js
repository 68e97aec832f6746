import { collectionAt } from './collection';
import { http } from './http';

export const servicesApi = {
  ...collectionAt('/services'),
  reorder: (ids) => http.put('/services/order', { ids }),
};
