import { bedsideColors, colors, gradients, stageTextColors } from './theme';

const MINIMUM_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each(['background', 'card', 'sheet', 'cardOnSheet', 'buttonSecondary', 'tabBar'])(
  'keeps every text color readable on %s',
  (surface) => {
    const { primary, secondary, tertiary, accent, climate, alert } = colors;
    const textColors = [
      primary,
      secondary,
      tertiary,
      accent,
      climate,
      alert,
      ...Object.values(stageTextColors),
    ];

    const unreadableColors = textColors.filter(
      (color) => calculateContrast(color, colors[surface]) < MINIMUM_CONTRAST,
    );

    expect(unreadableColors).toEqual([]);
  },
);

it.each([
  ['the primary button', colors.onAccent, gradients.accent[1]],
  ['the bedside screen', bedsideColors.text, bedsideColors.background],
  ['a bedside button', bedsideColors.buttonText, bedsideColors.button],
])('keeps the text of %s readable', (_name, textColor, surfaceColor) => {
  expect(calculateContrast(textColor, surfaceColor)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
});
