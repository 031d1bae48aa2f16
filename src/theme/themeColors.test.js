import { themeColors } from './themeColors';

const MIN_TEXT_CONTRAST = 4.5;

// Relative luminance and contrast ratio, as WCAG 2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** `[name, text, background]` for each combination that the components draw. */
function listColorPairs(theme) {
  const pairs = [
    ['onPrimary on primary', theme.onPrimary, theme.primary],
    ['background on textPrimary', theme.background, theme.textPrimary],
    ['textPrimary on red tint', theme.textPrimary, theme.tones.red.tint],
    ['textBody on red tint', theme.textBody, theme.tones.red.tint],
    ['onPrimary on red', theme.onPrimary, theme.tones.red.text],
  ];
  for (const text of ['textPrimary', 'textBody', 'textSecondary']) {
    for (const background of ['background', 'surface', 'surfaceVariant']) {
      pairs.push([`${text} on ${background}`, theme[text], theme[background]]);
    }
  }
  for (const [name, { text, tint }] of Object.entries(theme.tones)) {
    pairs.push(
      [`${name} on its tint`, text, tint],
      [`${name} on background`, text, theme.background],
      [`${name} on surface`, text, theme.surface],
    );
  }
  return pairs;
}

it('computes the reference ratios of black and of #767676 on white', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

it.each(['light', 'dark'])('has 4.5:1 for all text in the %s theme', name => {
  const failingPairs = listColorPairs(themeColors[name]).filter(
    ([, text, background]) =>
      getContrastRatio(text, background) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
