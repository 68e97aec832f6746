import { MAX_COUNT } from '@childcare/rules/limits';

import { http } from './http';
import { postOnce } from './postOnce';

/** The calls for a list of the provider's own that always fits one page. */
export const collectionAt = (path) => ({
  list: async () => (await http.get(path, { params: { limit: MAX_COUNT.page } })).items,
  save: ({ id, ...fields }) => (id ? http.patch(`${path}/${id}`, fields) : postOnce(path, fields)),
  remove: (id) => http.delete(`${path}/${id}`),
});
