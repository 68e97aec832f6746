import { CATALOGUES } from './catalogues';

const PLURAL_FORMS = { en: ['one', 'other'], ar: ['few', 'many', 'one', 'other', 'two', 'zero'] };
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

const entriesOf = (language) => CATALOGUES.flatMap((catalogue) => flatten(catalogue[language]));

// A key such as `too_few` only looks like a plural: a real one has an `_other` form.
const englishKeys = new Set(entriesOf('en').map(([key]) => key));
function stemOf(key) {
  const stem = key.replace(PLURAL_SUFFIX, '');
  return englishKeys.has(`${stem}_other`) ? stem : key;
}

/** For each message, its plural forms and the values that it takes. */
function shapesOf(language) {
  const shapes = {};
  for (const [key, text] of entriesOf(language)) {
    const stem = stemOf(key);
    shapes[stem] ??= { forms: [], values: new Set() };
    if (stem !== key) shapes[stem].forms.push(key.slice(stem.length + 1));
    for (const [, name] of text.matchAll(/{{\s*(\w+)/g)) shapes[stem].values.add(name);
  }
  return Object.entries(shapes);
}

test('both languages have the same messages, taking the same values', () => {
  const [en, ar] = ['en', 'ar'].map((language) =>
    Object.fromEntries(shapesOf(language).map(([key, { values }]) => [key, values])),
  );
  expect(ar).toEqual(en);
});

describe.each(['en', 'ar'])('%s', (language) => {
  test('every plural has all of its forms', () => {
    const incomplete = shapesOf(language).filter(
      ([key, { forms }]) =>
        englishKeys.has(`${key}_other`) &&
        !PLURAL_FORMS[language].every((form) => forms.includes(form)),
    );
    expect(incomplete.map(([key]) => key)).toEqual([]);
  });

  test('no message is empty or declared twice', () => {
    const entries = entriesOf(language);
    const keys = entries.map(([key]) => key);
    expect(entries.filter(([key, text], index) => !text || keys.indexOf(key) !== index)).toEqual(
      [],
    );
  });
});
