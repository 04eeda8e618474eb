import { convertLabToHex } from '@tinlet/mobile/src/domain/color/convertColor';
import { createPigment, mixPigments, type Pigment } from '@tinlet/mobile/src/domain/mix/pigment';

function exitWithUsage(problem: string): never {
  console.error(`${problem}\nUsage: npm run -s debug:mix -- '#19171C:1' '#FFFFFF:3'`);
  process.exit(1);
}

function parsePortion(argument: string): { pigment: Pigment; parts: number } {
  const [, hex, partsText] = /^(#[0-9a-f]{6}):(\d*\.?\d+)$/i.exec(argument) ?? [];
  const parts = Number(partsText);
  if (hex === undefined || parts === 0) {
    exitWithUsage(`Expected #RRGGBB:PARTS with PARTS above 0, received ${argument}`);
  }
  return { pigment: createPigment(hex), parts };
}

const portions = process.argv.slice(2).map(parsePortion);
if (portions.length === 0) exitWithUsage('Expected at least one argument');
const lab = mixPigments(portions);
console.log(JSON.stringify({ hex: convertLabToHex(lab), lab }));
