import { createContext, use } from 'react';

import colors from './colors.json';

const PALETTES = {
  light: { ...colors.fixed, ...colors.light },
  dark: { ...colors.fixed, ...colors.dark },
};

/** `light` or `dark`. */
export const Scheme = createContext('light');

/** The colours by name, for what takes no class. */
export const usePalette = () => PALETTES[use(Scheme)];
