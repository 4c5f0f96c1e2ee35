import { GLOW_OPACITIES, PALETTES } from '../../src/theme/palette';

const MIN_CONTRAST = 4.5;
const SCREEN_TEXT_COLORS = [
  'foreground',
  'foregroundSecondary',
  'foregroundMuted',
  'brandText',
  'positive',
  'negative',
];

function parseColor(hexColor) {
  return hexColor.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255);
}

function blendColors(base, overlay, opacity) {
  return base.map((channel, index) => channel * (1 - opacity) + overlay[index] * opacity);
}

/** As WCAG 2 defines it. */
function calculateLuminance(color) {
  const [red, green, blue] = color.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

// axe cannot measure text over a gradient, so the accessibility scan leaves these pairs undecided.
describe.each(['light', 'dark'])('the %s palette', scheme => {
  const palette = PALETTES[scheme];

  it.each(['positive', 'brand'])('keeps text readable at the centre of the %s glow', glowColor => {
    const background = blendColors(
      parseColor(palette.screenBackground),
      parseColor(palette[glowColor]),
      GLOW_OPACITIES[scheme],
    );

    const lowContrastColors = SCREEN_TEXT_COLORS.filter(
      name => calculateContrast(parseColor(palette[name]), background) < MIN_CONTRAST,
    );
    expect(lowContrastColors).toEqual([]);
  });
});
