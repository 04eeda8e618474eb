import {
  parseCode,
  parseHex,
  parseQuantity,
  parseScaleCell,
  parseVolumeMl,
} from './parseCellValues';

it.each([
  ['', null],
  ['0', 0],
  ['0,5', 1],
  ['2 pots', 2],
  ['２', 2],
  ['2.00E+00', 2],
  ['2 x 17 ml', 2],
  ['17ml', 1],
  ['3 bottles 17 ml', 3],
  ['2 (1 open)', 2],
  ['lots', null],
  ['3/4', 1],
  ['50%', 1],
  ['#DIV/0!', null],
])('parseQuantity("%s") is %s', (cell, expectedQuantity) => {
  expect(parseQuantity(cell)).toBe(expectedQuantity);
});

it.each([
  ['70.95', '70.950'],
  ['9.0', '9'],
  ['XF-1', 'XF-1'],
])('parseCode("%s") is %s', (cell, expectedCode) => {
  expect(parseCode(cell)).toBe(expectedCode);
});

it.each([
  ['1:35:00', 35],
  ['Jan-48', 48],
  ['1/350th', 350],
])('parseScaleCell("%s") is %d', (cell, expectedDenominator) => {
  expect(parseScaleCell(cell)).toBe(expectedDenominator);
});

it.each([
  ['17|18 ml', 18],
  ['10ml', 10],
  ['2 oz', 59],
  ['large', null],
])('parseVolumeMl("%s") is %s', (cell, expectedVolumeMl) => {
  expect(parseVolumeMl(cell)).toBe(expectedVolumeMl);
});

it.each([
  ['#a8b59b', '#A8B59B'],
  ['168;181;155', '#A8B59B'],
  [';;', null],
  ['10;20;300', null],
])('parseHex("%s") is %s', (cell, expectedHex) => {
  expect(parseHex(cell)).toBe(expectedHex);
});
