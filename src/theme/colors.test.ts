import { avatarColors, darkColors, lightColors, tones, type ColorToken } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG relative luminance of a `#RRGGBB` color. */
function getLuminance(hex: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrast(foreground: string, background: string): number {
  const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const textTokens: ColorToken[] = ['text', 'textSecondary', 'textMuted', 'primaryText', 'danger'];
const backgroundTokens: ColorToken[] = ['background', 'backgroundGrouped', 'surface', 'fill'];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(textTokens)('%s is readable on every background', (token) => {
    const contrasts = backgroundTokens.map((background) =>
      getContrast(colors[token], colors[background]),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(tones))(
    'the %s tone is readable',
    (_tone, { foreground, background }) => {
      expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});

test.each(avatarColors)('avatar initials are readable on $tint', ({ tint, shade }) => {
  expect(getContrast(shade, tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
