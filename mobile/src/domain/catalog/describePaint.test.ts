import { describePaint } from './describePaint';
import { buildPaint, buildType } from '../../../test/buildPaint';

it.each([
  ['Acrylics', ['binder.acrylic', 'finish.matte'], ['binder.acrylic', 'finish.matte']],
  ['Model Color', ['binder.acrylic', 'finish.matte'], ['Model Color', 'finish.matte']],
  [
    'Enamels',
    ['binder.enamel', 'finish.gloss', 'effect.metallic'],
    ['binder.enamel', 'effect.metallic'],
  ],
  [
    'Paint Markers',
    ['binder.enamel', 'finish.gloss', 'use.marker'],
    ['use.marker', 'binder.enamel'],
  ],
  ['Model Air', ['binder.acrylic', 'use.airbrush'], ['use.airbrush', 'Model Air']],
  ['Polycarbonate Spray', ['use.polycarbonate', 'use.spray'], ['use.polycarbonate', 'use.spray']],
  ['Enamels', ['use.medium'], ['use.medium', 'Enamels']],
])('describes a paint of %s with %j', (name, attributeKeys, expectedParts) => {
  const paint = buildPaint({ type: buildType({ name }), attributeKeys });

  expect(describePaint(paint, key => key)).toEqual(['Tamiya', ...expectedParts]);
});

it('names a redundant type if only the type distinguishes the paint', () => {
  const paint = buildPaint({ attributeKeys: ['binder.acrylic'], qualifier: 'type' });

  expect(describePaint(paint, key => key)).toEqual(['Tamiya', 'Acrylics']);
});

it('omits a use that the name of the type states', () => {
  const paint = buildPaint({
    type: buildType({ name: 'Aircraft Spray' }),
    attributeKeys: ['use.spray'],
  });

  expect(describePaint(paint, () => 'Spray')).toEqual(['Tamiya', 'Aircraft Spray']);
});
