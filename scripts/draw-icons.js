// Draws the app's icons into mobile/assets. Run it again after changing the mark or the colours.
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import { ROOT } from './lib/run.js';

const ASSETS = join(ROOT, 'mobile/assets');
const { fixed, light } = JSON.parse(await readFile(join(ROOT, 'mobile/src/theme/colors.json')));
const { navy, orange, cream, white } = { ...fixed, ...light };

// A house that shelters a heart, on a grid of 100 around the origin.
const mark = (house, heart) => `
  <path d="M-36 -4 0 -35 36 -4M-27 -10V25a8 8 0 0 0 8 8H19a8 8 0 0 0 8 -8V-10" fill="none"
    stroke="${house}" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M0 20C-10 13 -15 8 -15 1.5A8 8 0 0 1 0 -2A8 8 0 0 1 15 1.5C15 8 10 13 0 20Z" fill="${heart}"/>`;

const ground = (radius) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${navy}"/>`;

// Android crops an adaptive icon, and its splash image, to a circle of about 60 %.
const ICONS = {
  icon: { size: 1024, behind: ground(0), scale: 0.82, opaque: true },
  favicon: { size: 96, behind: ground(22), scale: 0.95 },
  mark: { size: 1024, scale: 0.6 },
  monochrome: { size: 1024, scale: 0.6, figure: mark(white, white) },
};

await mkdir(ASSETS, { recursive: true });
for (const [name, icon] of Object.entries(ICONS)) {
  const { size, scale, opaque, behind = '', figure = mark(cream, orange) } = icon;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="-50 -50 100 100">${behind}<g transform="scale(${scale})">${figure}</g></svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  await (opaque ? image.removeAlpha() : image).png().toFile(join(ASSETS, `${name}.png`));
}
