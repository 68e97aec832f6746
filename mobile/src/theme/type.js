import { browserTextScale } from './browserTextScale';

/** Headings are large already, so the text size setting enlarges them at `most` so many times. */
export const TYPE = {
  title: { size: 30, line: 44, weight: '700', most: 1.3 },
  heading: { size: 24, line: 34, weight: '700', most: 1.5 },
  section: { size: 20, line: 30, weight: '700', most: 1.6 },
  lead: { size: 17, line: 24, weight: '700', most: 1.8 },
  body: { size: 15, line: 22 },
  strong: { size: 15, line: 22, weight: '700' },
  small: { size: 13, line: 19 },
  label: { size: 13, line: 19, weight: '700' },
  caption: { size: 12, line: 17, weight: '600' },
  overline: { size: 12, line: 17, weight: '700' },
};

export const MOST_TEXT_SCALE = 2;

export function fontOf({ size, line, weight }, most = MOST_TEXT_SCALE) {
  const scale = Math.min(browserTextScale, most);
  return { fontSize: size * scale, lineHeight: line && line * scale, fontWeight: weight };
}

// Under 16, Safari zooms in on a focused input. A line height would misplace its text on iOS.
export const INPUT_TYPE = { size: 16 };
