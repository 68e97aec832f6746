// People leave out accents and hamzas, and write ة as ه and ى as ي.
const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u064b-\u0655]/g, '')
    .replaceAll('ة', 'ه')
    .replaceAll('ى', 'ي')
    .toLowerCase();

/** Whether `text` holds every typed word, with or without the Arabic article. */
export function holdsWords(text, typed) {
  const searched = plain(text);
  return plain(typed)
    .split(/\s+/)
    .every((word) => searched.includes(word.replace(/^ال(?=..)/, '')));
}

/** The `{id, name}` options that a search finds. */
export const matching = (options, typed) =>
  options.filter(({ id, name }) => holdsWords(`${name} ${id}`, typed));
