import { strFromU8, unzipSync } from 'fflate';

import { exportArchive } from '../../dev/testing/archives';
import { buildItem, TEST_TODAY } from '../../dev/testing/records';
import { createTestApp } from '../../dev/testing/testApp';
import { createExport } from './exportActions';

const items = [buildItem('shirt', 'shirt')];

it('writes a ZIP of the manifest and the images of the closet', async () => {
  const app = await createTestApp({ items, drafts: [buildItem('draft', 'coat')] });

  expect(Object.keys(unzipSync(await exportArchive(app)))).toEqual([
    'togs.json',
    'images/shirt-original.jpg',
    'images/shirt-cutout.png',
    'images/shirt-thumbnail.png',
  ]);
});

it('omits the entitlement and the usage counter', async () => {
  const app = await createTestApp({ isPremium: true, usage: { date: TEST_TODAY, suggestionsUsed: 2 } });

  expect(strFromU8(unzipSync(await exportArchive(app))['togs.json'])).not.toMatch(
    /isPremium|suggestionsUsed/,
  );
});

it('writes each image before it reads the next', async () => {
  const app = await createTestApp({ items });
  const events = [];
  jest.spyOn(app.services.images, 'readBytes').mockImplementation(async () => {
    events.push('read');
    return new Uint8Array(5000);
  });
  jest.spyOn(app.services.archiveFiles, 'createArchive').mockReturnValue({
    appendBytes: (bytes) => bytes.length === 5000 && events.push('write'),
    finish: () => 'file:///export.zip',
  });

  await createExport(app);

  expect(events).toEqual(['read', 'write', 'read', 'write', 'read', 'write']);
});

it('skips an image that the phone has lost', async () => {
  const app = await createTestApp({ items });
  app.services.images.files.delete('shirt-cutout.png');

  expect(Object.keys(unzipSync(await exportArchive(app)))).toHaveLength(3);
});

it('leaves no file when the disk is full', async () => {
  const app = await createTestApp({ items });
  app.services.archiveFiles.isDiskFull = true;

  await expect(createExport(app)).rejects.toThrow('ENOSPC');
  expect(app.services.archiveFiles).toMatchObject({ exportedBytes: null, openFileCount: 0 });
});

it('reports progress and stops when aborted', async () => {
  const app = await createTestApp({ items });
  app.services.images.files.set('shirt-original.jpg', new Uint8Array(3_000_000));
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  await expect(createExport(app, { signal: controller.signal, onProgress })).rejects.toThrow('aborted');
  expect(onProgress.mock.calls).toEqual([[1 / 3]]);
  expect(app.services.archiveFiles).toMatchObject({ exportedBytes: null, openFileCount: 0 });
});
