import { encode } from 'jpeg-js';

import { decodeJpeg } from './decodeJpeg';

const STORED_PIXEL = [180, 60, 60, 255];
const RED_X_BY_PROFILE = { srgb: 0x6fa2, displayP3: 0x83df };
const untaggedJpeg = encode({ width: 1, height: 1, data: STORED_PIXEL }, 100).data;

/** Inserts an ICC profile whose only tag is rXYZ after the start-of-image marker. */
function buildTaggedJpeg(redX) {
  const profile = Buffer.alloc(164);
  profile.writeUInt32BE(1, 128);
  profile.write('rXYZ', 132);
  profile.writeUInt32BE(144, 136);
  profile.write('XYZ ', 144);
  profile.writeInt32BE(redX, 152);
  const payload = [...Buffer.from('ICC_PROFILE'), 0, 1, 1, ...profile];
  const segment = [0xff, 0xe2, 0, payload.length + 2, ...payload];
  return Uint8Array.from([...untaggedJpeg].toSpliced(2, 0, ...segment));
}

it('keeps the pixels of a JPEG without a profile', () => {
  expect([...decodeJpeg(untaggedJpeg)]).toEqual(STORED_PIXEL);
});

it('keeps the pixels of an sRGB JPEG', () => {
  expect([...decodeJpeg(buildTaggedJpeg(RED_X_BY_PROFILE.srgb))]).toEqual(STORED_PIXEL);
});

it('converts the pixels of a Display P3 JPEG to sRGB', () => {
  expect([...decodeJpeg(buildTaggedJpeg(RED_X_BY_PROFILE.displayP3))]).toEqual([196, 47, 54, 255]);
});
