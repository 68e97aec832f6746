import { readFile } from 'node:fs/promises';

import axe from 'axe-core';

const FONTS = [
  ['roboto', 'latin', 'U+0-5FF, U+2000-2FFF'],
  ['noto-sans-arabic', 'arabic', 'U+600-6FF'],
];

/** Once loaded, the page has Android's lettering, whatever fonts this machine has. */
export async function installPhoneFonts(page) {
  for (const [name, script, unicodeRange] of FONTS) {
    for (const weight of ['400', '700']) {
      const file = `@fontsource/${name}/files/${name}-${script}-${weight}-normal.woff2`;
      const base64 = await readFile(new URL(import.meta.resolve(file)), 'base64');
      await page.addInitScript(
        ({ base64: text, ...face }) => {
          const bytes = Uint8Array.from(atob(text), (letter) => letter.charCodeAt(0));
          document.fonts.add(new FontFace('Roboto', bytes, face));
        },
        { base64, weight, unicodeRange },
      );
    }
  }
}

/** Sets the browser's own text size, as a person would. The app reads it when it next loads. */
export async function setTextScale(page, scale) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

// It runs in the page, so it holds all that it needs.
function measureLayout() {
  const [THUMB, LEAST_SCROLL_ROOM, LONGEST_WHOLE_WORD, SLACK] = [44, 96, 14, 1.5];
  const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link']
    .map((role) => `[role=${role}]`)
    .concat('input', 'textarea');
  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const shown = [...scope.querySelectorAll('*')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
  );
  const faults = new Set();
  const report = (fault, element) =>
    faults.add(`${fault}: ${(element.ariaLabel ?? element.textContent).slice(0, 40)}`);
  const boxOf = (element) => element.getBoundingClientRect();
  const scrolls = (element, axis) => getComputedStyle(element)[`overflow${axis}`] === 'auto';
  const ancestorsOf = ({ parentElement: parent }) =>
    parent ? [parent, ...ancestorsOf(parent)] : [];
  const scrollerOf = (element) => ancestorsOf(element).find((parent) => scrolls(parent, 'Y'));

  function isFrame(element) {
    const { overflowX, borderLeftWidth } = getComputedStyle(element);
    return element === document.body || overflowX !== 'visible' || borderLeftWidth !== '0px';
  }

  function spills(element) {
    const box = boxOf(element);
    const free = { X: false, Y: false };
    for (const parent of ancestorsOf(element)) {
      free.X ||= scrolls(parent, 'X');
      free.Y ||= scrolls(parent, 'Y');
      if (isFrame(parent)) {
        const frame = boxOf(parent);
        if (!free.X && Math.max(frame.left - box.left, box.right - frame.right) > SLACK)
          return true;
        if (!free.Y && Math.max(frame.top - box.top, box.bottom - frame.bottom) > SLACK)
          return true;
      }
      if (parent.ariaModal) break;
    }
    return false;
  }

  function splitsWord({ childNodes }) {
    const range = new Range();
    return [...childNodes].some((node) =>
      [...(node.data ?? '').matchAll(/[\p{L}\p{M}]+|\d[\d,.:]*\d/gu)].some(({ 0: word, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top / 8)));
        return lines.size > 1 && word.length <= LONGEST_WHOLE_WORD;
      }),
    );
  }

  const texts = shown
    .filter(({ childNodes }) => [...childNodes].some((node) => /[\p{L}\d]/u.test(node.data ?? '')))
    .filter((text) => !text.closest('[role=img], textarea'))
    .map((text) => ({ text, box: boxOf(text), layer: scrollerOf(text) }));
  texts.forEach(({ text, box, layer }, index) => {
    if (spills(text)) report('spills', text);
    if (splitsWord(text)) report('splits a word', text);
    if (/undefined|NaN|{{|^[a-z]\w+\.[a-z][\w.]+$/.test(text.textContent)) report('raw', text);
    const isCut = text.scrollWidth > text.clientWidth + SLACK;
    if (isCut && box.width < 4 * parseFloat(getComputedStyle(text).fontSize)) report('cut', text);
    for (const other of texts.slice(0, index).filter((each) => each.layer === layer)) {
      const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
      const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
      if (Math.min(across, down) > 3 && !other.text.contains(text)) report('overlaps', text);
    }
  });

  for (const element of shown) {
    if (element.matches(CONTROLS.join())) {
      const { width, height } = boxOf(element);
      if (Math.min(width, height) < THUMB - SLACK) report('too small to tap', element);
      if (spills(element)) report('spills', element);
    } else if (scrolls(element, 'Y') && element.scrollHeight > element.clientHeight + SLACK) {
      if (element.clientHeight < LEAST_SCROLL_ROOM) report('no room to scroll', element);
    }
  }
  return [...faults];
}

/** What is clipped, overlapping, untranslated or too small to tap on the top screen or sheet. */
export const layoutFaults = (page) => page.evaluate(measureLayout);

/** axe's serious and critical findings. */
export async function accessFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}
