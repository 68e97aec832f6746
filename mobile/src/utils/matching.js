// People leave out accents and hamzas, and write ة as ه and ى as ي.
const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u064b-\u0655]/g, '')
    .replaceAll('ة', 'ه')
    .replaceAll('ى', 'ي')
    .toLowerCase();

/** The `{id, name}` options that hold every typed word, with or without the Arabic article. */
export function matching(options, typed) {
  const words = plain(typed)
    .split(/\s+/)
    .map((word) => word.replace(/^ال(?=..)/, ''));
  return options.filter(({ id, name }) => {
    const text = plain(`${name} ${id}`);
    return words.every((word) => text.includes(word));
  });
}
