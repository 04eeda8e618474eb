import { extractUsage } from './extractUsage';
import { buildPaint } from '../../../test/buildPaint';

describe('extractUsage', () => {
  it.each([
    [['Cockpit green', 'cockpit walls'], 'Cockpit green (IJN)', 'cockpit walls'],
    [['Cockpit green cockpit walls'], 'Cockpit green (IJN)', 'cockpit walls'],
    [['cockpit walls'], 'Cockpit green (IJN)', 'cockpit walls'],
    [['Dark green 2', 'RAF', 'wings'], 'Dark green 2 (RAF)', 'wings'],
    [['Matt Black tyres'], 'Black', 'tyres'],
    [['Gun metal barrels', 'exhausts'], 'Gun metal', 'barrels, exhausts'],
    [['ホワイト', '白', 'WHITE'], 'White', ''],
    [['DARK SEA GREY'], 'Dark sea gray', ''],
    [['Black / Schwarz / Noir'], 'Black', ''],
    [['Anthrazit, matt', 'Reifen'], 'Anthracite grey', 'Reifen'],
  ])('reduces %j for the paint %j to %j', (textSegments, name, expectedUsage) => {
    expect(extractUsage(textSegments, [buildPaint({ name })])).toBe(expectedUsage);
  });
});
