import { catalogueFaults } from '@childcare/rules/test/catalogueFaults';

import { CATALOGUES } from './catalogues';

test('both languages have the same messages, with the same values and every plural form', () => {
  expect(catalogueFaults(CATALOGUES)).toEqual([]);
});
