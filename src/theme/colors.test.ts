import { palettes, tint } from './colors';

const tones = [
  'text',
  'secondary',
  'faint',
  'primary',
  'accent',
  'urgent',
  'success',
  'warning',
  'error',
  'info',
  'van1',
  'van2',
];

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** Of colours laid one over another, the first at the bottom. */
function luminance(layers) {
  const [red, green, blue] = layers
    .map(channels)
    .reduce((below, above) => below.map((value, index) => value + (above[index] - value) * (above[3] ?? 1)))
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink, ...ground) {
  const ratio = (luminance([ink]) + 0.05) / (luminance(ground) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const surfaces = ({ page, card, raised }) => [page, card, raised];
const greens = [palettes.light, palettes.dark].flatMap(({ headerTop, headerBottom }) => [
  headerTop,
  headerBottom,
]);

test.each([
  ['light', 4.5, surfaces(palettes.light)],
  ['dark', 4.5, surfaces(palettes.dark)],
  ['header', 4.5, greens],
  ['recorder', 7, surfaces(palettes.recorder)],
])('every %s tone keeps a contrast of %d: as text, on its own tint and as a fill', (name, least, grounds) => {
  const colors = palettes[name];
  const worst = (ink) =>
    Math.min(
      contrast(colors.onFill, ink),
      ...grounds.flatMap((ground) => [
        contrast(ink, ground),
        contrast(ink, ground, tint(ink)),
        contrast(ink, ground, colors.inset),
      ]),
    );
  expect(tones.filter((tone) => worst(colors[tone]) < least)).toEqual([]);
});
