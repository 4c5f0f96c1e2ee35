import { createContext, useContext } from 'react';
import { create, type TailwindFn } from 'twrnc';
import { PALETTES, type ColorScheme, type Palette } from './palette';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  /** twrnc with the scheme's palette as its colours, such as `bg-cardBackground` or `bg-tax/15`. */
  tw: TailwindFn;
}

export const MOTION_DURATION_MS = 200;

function createTheme(scheme: ColorScheme): Theme {
  const colors = PALETTES[scheme];
  const borderRadius = { card: '20px', control: '12px', sheet: '24px' };
  return { scheme, colors, tw: create({ theme: { extend: { colors, borderRadius } } }) };
}

/** Filled on demand: resolving a Tailwind configuration is too slow to do twice at launch. */
const themes: Partial<Record<ColorScheme, Theme>> = {};

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useTheme(): Theme {
  const scheme = useContext(ColorSchemeContext);
  return (themes[scheme] ??= createTheme(scheme));
}
