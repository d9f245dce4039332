import { colors, projectColors, tones } from '@/constants/theme';

// The formulas are those of WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ...Object.values(tones).flatMap(({ fill, onFill, text, tint }) => [
    [onFill, fill],
    [text, tint],
    [text, colors.page],
  ]),
  ...projectColors.map((color) => [colors.textInverse, color]),
  ...colors.brandGradient.map((color) => [colors.textInverseSecondary, color]),
  [colors.textSecondary, colors.hairline],
  [colors.textPlaceholder, colors.surface],
])('text in %s on %s has a contrast of at least 4.5', (textColor, backgroundColor) => {
  expect(calculateContrast(textColor, backgroundColor)).toBeGreaterThanOrEqual(4.5);
});
