import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(fileName) {
  await nativeSharing.shareTextFile({ fileName, mimeType: 'text/plain', text: 'Tamiya – XF-1' });
  return new File(shareAsync.mock.lastCall[0]);
}

it('hands a file with the text to the share sheet', async () => {
  const file = await shareFile('To-buy.txt');

  expect(await file.text()).toBe('Tamiya – XF-1');
});

it('replaces a path separator in the file name', async () => {
  const file = await shareFile('1/35.txt');

  expect(file.name).toBe('1_35.txt');
});

it('hands an image to the share sheet under fileName', async () => {
  const capture = new File(Paths.cache, 'capture.png');
  capture.create();

  await nativeSharing.shareImage({ uri: capture.uri, fileName: 'Spitfire.png' });

  expect(new File(shareAsync.mock.lastCall[0])).toMatchObject({
    name: 'Spitfire.png',
    exists: true,
  });
});
