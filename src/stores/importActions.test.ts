import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { exportArchive, importArchive, openArchive } from '../../dev/testing/archives';
import { buildItem, buildOutfit, TEST_NOW, TEST_TODAY, TEST_TOMORROW } from '../../dev/testing/records';
import { createTestApp, restartTestApp } from '../../dev/testing/testApp';
import { MAX_ARCHIVE_GIGABYTES, MAX_ENTRY_MEGABYTES } from '../storage/archive/archiveFormat';
import { FORMAT_VERSION } from '../storage/migrations';
import { MAX_ROW_LENGTH } from '../storage/rows';
import { hasPremium } from './entitlementActions';
import { applyImport, openImport } from './importActions';

const shirt = buildItem('shirt', 'shirt', { notes: 'Crème brûlée 👕 "quoted"\n第二行' });
const jeans = buildItem('jeans', 'jeans');
const CENTRAL_HEADER_SIGNATURE = Buffer.from('PK\x01\x02');

let source;
let exportedBytes;

beforeAll(async () => {
  source = await createTestApp({
    items: [shirt, jeans],
    outfits: [buildOutfit('outfit', ['shirt', 'jeans'])],
    wearRecords: [{ date: TEST_TODAY, outfits: [{ outfitId: 'outfit', itemIds: ['shirt', 'jeans'] }] }],
    plannedOutfits: [{ date: TEST_TOMORROW, outfitId: 'outfit' }],
    settings: { unit: 'F', warmthOffset: 1 },
  });
  // Image data can contain any ZIP signature.
  source.services.images.files.set('shirt-cutout.png', strToU8('PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06'));
  exportedBytes = await exportArchive(source);
});

function zipAgain({ mapPath = (path) => path, extraFiles = {} }) {
  const files = Object.entries(unzipSync(exportedBytes)).map(([path, bytes]) => [mapPath(path), bytes]);
  return zipSync({ ...Object.fromEntries(files), ...extraFiles });
}

function readManifestText() {
  return strFromU8(unzipSync(exportedBytes)['togs.json']);
}

function changeManifest(changes) {
  const manifest = { ...JSON.parse(readManifestText()), ...changes };
  return zipAgain({ extraFiles: { 'togs.json': strToU8(JSON.stringify(manifest)) } });
}

/** Overwrites a 16-bit field in the central directory header of the last entry. */
function changeLastHeader(fieldOffset, value) {
  const bytes = Buffer.from(exportedBytes);
  bytes.writeUInt16LE(value, bytes.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + fieldOffset);
  return new Uint8Array(bytes);
}

function corruptLastImage() {
  const bytes = Buffer.from(exportedBytes);
  bytes[bytes.lastIndexOf('jeans-thumbnail.pngPK\x07\x08')] ^= 1;
  return new Uint8Array(bytes);
}

describe('on an empty phone', () => {
  it.each([
    ['the original export', () => exportedBytes],
    [
      'an export zipped again by macOS',
      () =>
        zipAgain({
          mapPath: (path) => `togs copy 2/${path}`,
          extraFiles: {
            'togs copy 2/.DS_Store': strToU8('x'),
            '__MACOSX/togs copy 2/._togs.json': strToU8('x'),
          },
        }),
    ],
    [
      'an export zipped again by Windows',
      () =>
        zipAgain({
          mapPath: (path) => `Kopie für Zoë/${path}`.replaceAll('/', '\\'),
          extraFiles: { 'Thumbs.db': strToU8('x') },
        }),
    ],
    [
      'a manifest saved with a byte order mark',
      () => zipAgain({ extraFiles: { 'togs.json': strToU8(`\uFEFF${readManifestText()}\r\n`) } }),
    ],
  ])('%s restores every record and image', async (_, getBytes) => {
    const app = await createTestApp();
    await importArchive(app, getBytes());

    expect((await restartTestApp(app.services)).data.getState()).toEqual(source.data.getState());
    expect(app.services.images.files).toEqual(source.services.images.files);
  });
});

it('previews without changing anything', async () => {
  const app = await createTestApp({ items: [jeans] });
  const dataBefore = app.data.getState();

  expect((await openArchive(app, exportedBytes)).preview).toEqual({
    exportedAt: TEST_NOW.toISOString(),
    newItemCount: 1,
    existingItemCount: 1,
    newOutfitCount: 1,
    newCalendarDayCount: 2,
    restoredPhotoCount: 0,
    missingPhotoCount: 0,
    restoresSettings: false,
    totalItemCount: 2,
  });
  expect(app.data.getState()).toBe(dataBefore);
});

it('resolves to null when the picker is cancelled', async () => {
  expect(await openImport(await createTestApp())).toBeNull();
});

it('adds nothing the second time', async () => {
  const app = await createTestApp();
  await importArchive(app, exportedBytes);
  await importArchive(app, exportedBytes);

  expect(app.data.getState()).toEqual(source.data.getState());
  expect(app.services.images.files.size).toBe(6);
});

it('never grants premium', async () => {
  const app = await createTestApp();
  await importArchive(
    app,
    changeManifest({ entitlement: { isPremium: true, expiresAt: null, lastCheckedAt: TEST_NOW } }),
  );

  expect(hasPremium(app)).toBe(false);
});

it('renames an image whose name another item uses', async () => {
  const app = await createTestApp({
    items: [buildItem('coat', 'coat', { imageCutoutPath: 'jeans-cutout.png' })],
  });
  const { files } = app.services.images;
  files.set('jeans-cutout.png', strToU8('coat image'));
  await importArchive(app, exportedBytes);

  expect(strFromU8(files.get('jeans-cutout.png'))).toBe('coat image');
  expect(strFromU8(files.get(app.data.getState().items.get('jeans').imageCutoutPath))).toBe(
    'jeans-cutout.png',
  );
});

it('restores the lost image of an existing item', async () => {
  const app = await createTestApp({ items: [jeans] });
  app.services.images.files.delete('jeans-cutout.png');
  await importArchive(app, exportedBytes);

  expect(app.services.images.files.has('jeans-cutout.png')).toBe(true);
});

it('restores a quarantined item', async () => {
  const { services } = await createTestApp({ items: [shirt, jeans] });
  services.storage.rows.set('items/jeans', '{');
  await importArchive(await restartTestApp(services), exportedBytes);

  expect((await restartTestApp(services)).data.getState().items.has('jeans')).toBe(true);
  expect(services.images.files.size).toBe(6);
});

it('imports an item whose image the archive lacks, and says so in the preview', async () => {
  const app = await createTestApp();
  const { archive, preview } = await openArchive(
    app,
    zipAgain({ mapPath: (path) => path.replace('jeans-cutout', 'other') }),
  );
  await applyImport(app, archive);

  expect(preview.missingPhotoCount).toBe(1);
  expect(app.data.getState().items.size).toBe(2);
});

it('removes the copied images when aborted', async () => {
  const app = await createTestApp();
  const { archive } = await openArchive(app, exportedBytes);
  const controller = new AbortController();
  controller.abort();

  await expect(applyImport(app, archive, { signal: controller.signal })).rejects.toThrow('aborted');
  expect([app.data.getState().items.size, app.services.images.files.size]).toEqual([0, 0]);
});

describe('a rejected file changes nothing', () => {
  it.each([
    ['an empty file', 'notZip', () => new Uint8Array()],
    ['a text file', 'notZip', () => strToU8(readManifestText())],
    ['half an export', 'truncated', () => exportedBytes.slice(0, exportedBytes.length / 2)],
    ['an export without its last byte', 'truncated', () => exportedBytes.slice(0, -1)],
    ['an empty ZIP', 'unknownFormat', () => zipSync({})],
    ['an unrelated ZIP', 'unknownFormat', () => zipSync({ 'letter.txt': strToU8('Hello') })],
    ['an unrelated manifest', 'unknownFormat', () => changeManifest({ format: 'other' })],
    ['two exports', 'multipleBackups', () => zipAgain({ extraFiles: { 'old/togs.json': strToU8('{}') } })],
    [
      'a newer version',
      'newerVersion',
      () => changeManifest({ version: FORMAT_VERSION + 1, items: 'changed' }),
    ],
    ['a parent path', 'unsafePath', () => zipAgain({ extraFiles: { 'images/../../a.png': strToU8('x') } })],
    ['a Windows parent path', 'unsafePath', () => zipAgain({ extraFiles: { '..\\a.png': strToU8('x') } })],
    ['an absolute path', 'unsafePath', () => zipAgain({ extraFiles: { '/a.png': strToU8('x') } })],
    [
      'an image path with a directory',
      'corrupt',
      () => changeManifest({ items: [{ ...jeans, imageCutoutPath: '../a.png' }] }),
    ],
    ['an invalid record', 'corrupt', () => changeManifest({ items: [{ ...jeans, warmth: 'hot' }] })],
    [
      'an oversized record',
      'corrupt',
      () => changeManifest({ items: [{ ...jeans, notes: 'x'.repeat(MAX_ROW_LENGTH) }] }),
    ],
    ['invalid JSON', 'corrupt', () => zipAgain({ extraFiles: { 'togs.json': strToU8('{"format"') } })],
    ['an invalid central directory', 'corrupt', () => changeLastHeader(0, 0)],
    ['a flipped bit in the last image', 'corrupt', corruptLastImage],
    ['an encrypted entry', 'encrypted', () => changeLastHeader(8, 1)],
    ['a bzip2 entry', 'unsupportedCompression', () => changeLastHeader(10, 12)],
    ['an oversized entry', 'entryTooLarge', () => changeLastHeader(26, MAX_ENTRY_MEGABYTES * 16 + 1)],
  ])('%s: %s', async (_, code, getBytes) => {
    const app = await createTestApp();
    const rowsBefore = new Map(app.services.storage.rows);

    await expect(importArchive(app, getBytes())).rejects.toMatchObject({ code });
    expect(app.services.storage.rows).toEqual(rowsBefore);
    expect(app.services.images.files.size).toBe(0);
    expect(app.services.archiveFiles.openFileCount).toBe(0);
  });

  it('an oversized archive is refused before any read', async () => {
    const app = await createTestApp();
    const file = { byteCount: MAX_ARCHIVE_GIGABYTES * 1024 ** 3 + 1, readBytes: jest.fn(), close: jest.fn() };
    jest.spyOn(app.services.archiveFiles, 'pickArchive').mockResolvedValue(file);

    await expect(openImport(app)).rejects.toMatchObject({ code: 'archiveTooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
