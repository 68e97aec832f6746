const PLURAL_FORMS = { en: ['one', 'other'], ar: ['few', 'many', 'one', 'other', 'two', 'zero'] };
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

/** Where the English and Arabic of some catalogues are out of step, one sentence for each fault. */
export function catalogueFaults(catalogues) {
  const entriesOf = (language) => catalogues.flatMap((catalogue) => flatten(catalogue[language]));
  const englishKeys = new Set(entriesOf('en').map(([key]) => key));
  const faults = new Set();
  const slots = { en: {}, ar: {} };

  for (const [language, forms] of Object.entries(PLURAL_FORMS)) {
    const entries = entriesOf(language);
    const keys = entries.map(([key]) => key);
    entries.forEach(([key, text], index) => {
      if (!text || keys.indexOf(key) !== index)
        faults.add(`${language} ${key} is empty or repeated`);
      // A key such as `too_few` only looks like a plural: a real one has an `_other` form.
      const bare = key.replace(PLURAL_SUFFIX, '');
      const stem = englishKeys.has(`${bare}_other`) ? bare : key;
      if (stem !== key && !forms.every((form) => keys.includes(`${stem}_${form}`))) {
        faults.add(`${language} ${stem} lacks a plural form`);
      }
      slots[language][stem] ??= new Set();
      for (const [, name] of text.matchAll(/{{\s*(\w+)/g)) slots[language][stem].add(name);
    });
  }
  for (const key of Object.keys({ ...slots.en, ...slots.ar })) {
    const [en, ar] = [slots.en[key], slots.ar[key]].map(
      (names) => names && [...names].sort().join(),
    );
    if (en !== ar) faults.add(`${key} is missing or takes other values in one language`);
  }
  return [...faults];
}
