import { parseHex, parseQuantity, parseVolumeMl } from './parseCellValues';

it.each([
  ['', 1],
  ['0', 0],
  ['0,5', 1],
  ['2 pots', 2],
  ['２', 2],
  ['2.00E+00', 2],
  ['2 x 17 ml', 2],
  ['none', 0],
  ['3/4', 1],
  ['50%', 1],
  ['#DIV/0!', 1],
])('parseQuantity("%s") is %d', (cell, expectedQuantity) => {
  expect(parseQuantity(cell)).toBe(expectedQuantity);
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
