const root = document.documentElement;

/** The browser's font size setting. As on a phone, it enlarges text and leaves spacing alone. */
export const browserTextScale = parseFloat(getComputedStyle(root).fontSize) / 16;

root.style.fontSize = '16px';
