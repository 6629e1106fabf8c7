import { File, Paths } from 'expo-file-system';

import { createPhoneImageStore } from './imageStore';

// These tests run on the in-memory file system that expo-file-system ships for Jest.
const images = createPhoneImageStore();

afterEach(async () => {
  for (const fileName of await images.listFileNames()) await images.remove(fileName);
});

it('resolves a file name inside the documents directory', () => {
  expect(images.getUri('a.png')).toBe(new File(Paths.document, 'images', 'a.png').uri);
});

it('reads back written bytes', async () => {
  await images.writeBytes('a.png', Uint8Array.of(1, 2, 3));
  expect([...(await images.readBytes('a.png'))]).toEqual([1, 2, 3]);
});

it('decodes base64', async () => {
  await images.writeBase64('a.png', 'AQID');
  expect([...(await images.readBytes('a.png'))]).toEqual([1, 2, 3]);
});

it('copies a file from the cache directory', async () => {
  const source = new File(Paths.cache, 'rendered.jpg');
  source.write(Uint8Array.of(7));

  await images.copyFrom(source.uri, 'a.jpg');

  expect([...(await images.readBytes('a.jpg'))]).toEqual([7]);
});

it('keeps its files when it is created again', async () => {
  await images.writeBase64('a.png', 'AQID');
  expect(await createPhoneImageStore().listFileNames()).toEqual(['a.png']);
});

it('removes a file and ignores a missing one', async () => {
  await images.writeBase64('a.png', 'AQID');
  await images.remove('a.png');
  await images.remove('missing.png');
  expect(await images.listFileNames()).toEqual([]);
});
