import { File, Paths } from 'expo-file-system';

import { nativeFileStore } from './fileStore';

function createFile(path, text) {
  const file = new File(Paths.document, path);
  file.create({ intermediates: true });
  file.write(text);
}

afterEach(() => nativeFileStore.removeDirectory('data'));

it('reads the text of the latest write', async () => {
  await nativeFileStore.writeText('data/snapshot.json', 'first');
  await nativeFileStore.writeText('data/snapshot.json', 'second');

  expect(await nativeFileStore.readText('data/snapshot.json')).toBe('second');
});

it('keeps the later of two overlapping writes', async () => {
  await Promise.all(
    ['first', 'second'].map(text => nativeFileStore.writeText('data/snapshot.json', text)),
  );

  expect(await nativeFileStore.readText('data/snapshot.json')).toBe('second');
});

it('removes a file whose write is still in progress', async () => {
  const write = nativeFileStore.writeText('data/snapshot.json', 'text');

  await Promise.all([write, nativeFileStore.removeFile('data/snapshot.json')]);

  expect(await nativeFileStore.readText('data/snapshot.json')).toBeNull();
});

it('reads the complete copy after an interruption of the final move', async () => {
  createFile('data/snapshot.json.complete', 'text');

  expect(await nativeFileStore.readText('data/snapshot.json')).toBe('text');
});

it('does not read a partly written file', async () => {
  createFile('data/snapshot.json.partial', 'te');

  expect(await nativeFileStore.readText('data/snapshot.json')).toBeNull();
});

it('lists the files that can be read', async () => {
  createFile('data/a.json.complete', 'text');
  createFile('data/b.json.partial', 'te');

  expect(await nativeFileStore.listFileNames('data')).toEqual(['a.json']);
});
