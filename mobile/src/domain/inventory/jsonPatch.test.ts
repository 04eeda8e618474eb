import { range } from 'es-toolkit';
import fc from 'fast-check';

import { applyJsonPatches, createJsonPatch } from './jsonPatch';
import { PROPERTY_TEST_OPTIONS } from '../../../test/propertyTestOptions';

const { json: jsonArbitrary } = fc.letrec(getArbitrary => ({
  json: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(null, true, 0, 1, 'a', 'b'),
    fc.array(getArbitrary('json'), { maxLength: 6 }),
    fc.dictionary(fc.constantFrom('a', 'b', 'value', 'parts'), getArbitrary('json')),
  ),
}));

function transmitPatch(before, after) {
  return JSON.parse(JSON.stringify(createJsonPatch(before, after)));
}

describe('createJsonPatch', () => {
  it('describes a move in a long array by index ranges', () => {
    expect(createJsonPatch(range(5000), [...range(1, 5000), 0])).toEqual({
      parts: [
        { start: 0, end: 0 },
        { start: 1, end: 5000 },
        { start: 0, end: 1 },
      ],
    });
  });

  it('treats an undefined property as removed', () => {
    expect(createJsonPatch({ code: 'XF-1' }, { code: undefined })).toEqual({
      properties: { code: null },
    });
  });
});

describe('applyJsonPatches', () => {
  it('reproduces the last of any three values', () => {
    fc.assert(
      fc.property(jsonArbitrary, jsonArbitrary, jsonArbitrary, (first, second, third) => {
        const patches = [transmitPatch(first, second), transmitPatch(second, third)];

        expect(applyJsonPatches(first, patches)).toEqual(third);
      }),
      { ...PROPERTY_TEST_OPTIONS, numRuns: 1000 },
    );
  });

  it('does not change its input', () => {
    const value = { model: { name: 'Spitfire' } };

    applyJsonPatches(value, [createJsonPatch(value, { model: { name: 'Hurricane' } })]);

    expect(value).toEqual({ model: { name: 'Spitfire' } });
  });

  it('throws for a patch to a missing object', () => {
    const patch = createJsonPatch({ model: {} }, { model: { name: 'Spitfire' } });

    expect(() => applyJsonPatches({}, [patch])).toThrow('not an object');
  });
});
