import assert from 'node:assert/strict';
import { test } from 'node:test';

import { catalogueFaults } from '#rules/test/catalogueFaults';
import { CATALOGUES, translatorFor } from '../i18n/index.js';
import { reportedProblems } from './support/sources.js';

test('the server and the rules say the same in English and Arabic', () => {
  assert.deepEqual(catalogueFaults(CATALOGUES), []);
});

test('a missing message, value or plural form is noticed', () => {
  const en = { lone: 'A', named: '{{name}}', days_one: 'A day', days_other: 'Days' };
  const ar = { named: '', days_one: 'يوم', days_other: 'أيام' };
  assert.deepEqual(catalogueFaults([{ en, ar }]), [
    'ar named is empty or repeated',
    'ar days lacks a plural form',
    'lone is missing or takes other values in one language',
    'named is missing or takes other values in one language',
  ]);
});

test('every problem that an input rule reports has a message', async () => {
  const problems = await reportedProblems();
  assert.ok(problems.length > 20);
  const isWorded = (key) => translatorFor('en')(`problems.${key}`, { defaultValue: '' });
  assert.deepEqual(
    problems.filter((key) => !isWorded(key)),
    [],
  );
});
