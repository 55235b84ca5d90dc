import { darkTheme, lightTheme, toneColors } from './tokens';

const MINIMUM_CONTRAST = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combinePairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((ground) => [foreground, ground]));
}

const tones = Object.values(toneColors);
const textPairs = [
  ...combinePairs(
    ['text', ...tones.map((tone) => tone.foreground)],
    ['background', 'surface', 'surfaceMuted'],
  ),
  ...tones.flatMap((tone) =>
    combinePairs(['text', 'textSecondary', tone.foreground], [tone.background]),
  ),
  ...combinePairs(
    Object.keys(lightTheme.colors).filter((name) => name.startsWith('onHeader')),
    ['headerStart', 'headerEnd'],
  ),
  ...combinePairs(['onPrimary'], ['primary', 'danger']),
];

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('every text pair of the %s theme reaches 4.5:1', (_name, { colors }) => {
  const failingPairs = textPairs.filter(
    ([foreground, background]) =>
      calculateContrast(colors[foreground], colors[background]) < MINIMUM_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});
