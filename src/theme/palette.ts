export type ColorScheme = 'light' | 'dark';

const darkPalette = {
  screenBackground: '#12141F',
  controlBackground: '#1D2133',
  cardBackground: '#222742',
  outline: '#303750',
  scrim: '#05060C',
  foreground: '#F8FAFC',
  foregroundSecondary: '#CBD5E1',
  foregroundMuted: '#9AA8BC',
  brand: '#7C3AED',
  brandText: '#B9A2FC',
  onBrand: '#FFFFFF',
  destructive: '#C81E1E',
  positive: '#34D399',
  negative: '#FB8A8A',
  tax: '#FBBF24',
  emergency: '#38BDF8',
  bill: '#F0A6E8',
  teal: '#2DD4BF',
  orange: '#FB923C',
  rose: '#FDA4AF',
};

export type ColorName = keyof typeof darkPalette;
export type Palette = Record<ColorName, string>;

const lightPalette: Palette = {
  screenBackground: '#F5F7FA',
  controlBackground: '#FFFFFF',
  cardBackground: '#FFFFFF',
  outline: '#E0E4EB',
  scrim: '#1A1C2E',
  foreground: '#1A1C2E',
  foregroundSecondary: '#344054',
  foregroundMuted: '#596275',
  brand: '#5B21B6',
  brandText: '#5B21B6',
  onBrand: '#FFFFFF',
  destructive: '#C81E1E',
  positive: '#046F50',
  negative: '#BE1A1A',
  tax: '#A8500A',
  emergency: '#0369A1',
  bill: '#A21CAF',
  teal: '#0F766E',
  orange: '#C2410C',
  rose: '#BE123C',
};

/** The opacity at the centre of each background glow. */
export const GLOW_OPACITIES: Record<ColorScheme, number> = { dark: 0.22, light: 0.1 };

export const PALETTES: Record<ColorScheme, Palette> = { dark: darkPalette, light: lightPalette };
