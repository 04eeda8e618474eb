import { wcagContrast } from 'culori';

import { themes } from './theme';

const MIN_CONTRAST = 4.5;
const TEXT_COLORS = [
  'text',
  'secondaryText',
  'tertiaryText',
  'accentText',
  'successText',
  'warningText',
  'errorText',
];
const COLOR_PAIRS = [
  ...['background', 'surface', 'surfaceVariant'].flatMap(background =>
    TEXT_COLORS.map(foreground => [foreground, background]),
  ),
  ...['accent', 'success', 'warning', 'error'].flatMap(tone => [
    [`${tone}Text`, `${tone}Container`],
    ['secondaryText', `${tone}Container`],
  ]),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['text', 'secondary'],
  ['text', 'raisedSurface'],
];

describe.each(Object.values(themes))('$colorScheme theme', ({ colors }) => {
  it('has a contrast of at least 4.5 for each text color on its backgrounds', () => {
    const failingPairs = COLOR_PAIRS.filter(
      ([foreground, background]) =>
        wcagContrast(colors[foreground], colors[background]) < MIN_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });
});
