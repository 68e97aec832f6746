import { formatValue, translatorFor } from './index.js';

const SLOT = /\{\{(.+?)\}\}/;

const templates = new Map();

// Splitting on the slots leaves literal text at even places and `name, format` at odd ones.
const compile = (text) =>
  text.split(SLOT).map((part, place) => (place % 2 ? part.split(/, */) : part));

/**
 * What `t(key, values)` gives, for text that is worded by the page: each template is looked up and
 * parsed once instead of for every row. It knows slots, formats and plurals, but not nesting.
 */
export function fillTemplate(language, key, values) {
  const { count } = values;
  const name = `${language} ${key} ${count}`;
  if (!templates.has(name)) {
    templates.set(name, compile(translatorFor(language)(key, { count, skipInterpolation: true })));
  }
  let text = '';
  for (const part of templates.get(name)) {
    if (typeof part === 'string') text += part;
    else if (part[1]) text += formatValue(part[1], values[part[0]], language, values);
    else text += values[part[0]] ?? '';
  }
  return text;
}
