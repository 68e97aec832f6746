// Control characters drive a terminal; embedding marks reorder whatever is printed after them.
const UNPRINTABLE = /(?!\n)[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/** Someone else's text, made safe to print. Line breaks are kept. */
export const terminalText = (text) =>
  String(text).replace(UNPRINTABLE, (mark) => (/\p{Cc}/u.test(mark) ? ' ' : ''));
