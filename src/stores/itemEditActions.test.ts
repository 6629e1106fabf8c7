import { buildPhoto } from '../../dev/fakes/fakePhotoService';
import { buildPendingItem, expectFilesToMatchRecords } from '../../dev/testing/items';
import { buildItem, buildOutfit } from '../../dev/testing/records';
import { createTestApp } from '../../dev/testing/testApp';
import { findItemOrDraft } from '../domain/drafts';
import { analyzeItem } from './analyzeItem';
import { saveItemChanges } from './itemEditActions';

const coat = buildItem('a', 'coat');
const getItem = (app) => findItemOrDraft(app.data.getState(), 'a');
const savePhotoEdits = (app, photoEdits) => saveItemChanges(app, 'a', { fieldEdits: [], photoEdits });

it.each([
  ['color', { colors: ['#62653F'] }, null],
  ['price', { price: 120 }, 'Black coat with black jeans.'],
])("leaves a saved outfit only a true reason after an item's %s changes", async (_, edit, expectedReason) => {
  const outfit = buildOutfit('outfit', ['a', 'b'], { reason: 'Black coat with black jeans.' });
  const app = await createTestApp({ items: [coat, buildItem('b', 'jeans')], outfits: [outfit] });
  await saveItemChanges(app, 'a', { fieldEdits: [edit], photoEdits: {} });

  expect(app.data.getState().outfits.get('outfit').reason).toBe(expectedReason);
});

it('writes no image for field edits', async () => {
  const app = await createTestApp({ items: [coat] });
  await saveItemChanges(app, 'a', { fieldEdits: [{ price: 120 }, { sportsOverride: true }], photoEdits: {} });

  expect(getItem(app)).toEqual({ ...coat, price: 120, sportsOverride: true });
  expect(app.services.photos.renderCalls).toEqual([]);
});

it('rotates the photo and the cut-out into new files', async () => {
  const app = await createTestApp({ items: [coat] });
  await savePhotoEdits(app, { rotation: 270 });

  expect(app.services.photos.renderCalls).toMatchObject([
    { uri: 'file:///images/a-original.jpg', format: 'jpeg', rotation: 270 },
    { uri: 'file:///images/a-cutout.png', format: 'png', rotation: 270 },
    { uri: `file:///images/${getItem(app).imageCutoutPath}`, maxEdge: 384 },
  ]);
  expect(getItem(app).imageCutoutPath).not.toBe(coat.imageCutoutPath);
  expectFilesToMatchRecords(app);
});

it('makes the thumbnail from the original when that is preferred, and keeps the cut-out', async () => {
  const app = await createTestApp({ items: [coat] });
  await savePhotoEdits(app, { prefersOriginalImage: true });

  expect(app.services.photos.renderCalls).toMatchObject([
    { uri: 'file:///images/a-original.jpg', maxEdge: 384 },
  ]);
  expect(getItem(app)).toMatchObject({ prefersOriginalImage: true, imageCutoutPath: coat.imageCutoutPath });
  expectFilesToMatchRecords(app);
});

it("keeps a closet item's tags when its photo is replaced", async () => {
  const app = await createTestApp({ items: [coat] });
  await savePhotoEdits(app, { replacement: buildPhoto('new.jpg') });
  expect(getItem(app)).toMatchObject({ aiStatus: 'pending', imageCutoutPath: null });

  await analyzeItem(app, getItem(app), {});

  expect(getItem(app)).toMatchObject({
    type: 'coat',
    colors: coat.colors,
    imageCutoutPath: expect.any(String),
  });
  expectFilesToMatchRecords(app);
});

it('detects a draft again when its photo is replaced', async () => {
  const app = await createTestApp({ drafts: [coat] });
  await savePhotoEdits(app, { replacement: buildPhoto('new.jpg') });
  await analyzeItem(app, getItem(app), {});

  expect(getItem(app)).toMatchObject({ category: 'top', type: 'shirt' });
});

it('also rotates a cut-out that arrives during the save', async () => {
  const app = await createTestApp({ items: [buildPendingItem('a')] });
  const { photos } = app.services;
  jest.spyOn(photos, 'renderImage').mockImplementationOnce(async (uri, options) => {
    await analyzeItem(app, getItem(app), {});
    return photos.renderImage(uri, options);
  });

  await savePhotoEdits(app, { rotation: 90 });

  expect(photos.renderCalls).toContainEqual(expect.objectContaining({ format: 'png', rotation: 90 }));
  expect(getItem(app)).toMatchObject({ aiStatus: 'done', imageCutoutPath: expect.any(String) });
  expectFilesToMatchRecords(app);
});

it.each([
  ['an image', (services) => jest.spyOn(services.images, 'copyFrom')],
  ['the record', (services) => jest.spyOn(services.storage, 'multiSet')],
])('changes nothing when %s cannot be written', async (_name, spyOnWrite) => {
  const app = await createTestApp({ items: [coat] });
  const replacement = buildPhoto('new.jpg');
  spyOnWrite(app.services).mockRejectedValue(new Error('ENOSPC'));

  await expect(savePhotoEdits(app, { replacement })).rejects.toThrow('ENOSPC');

  expect(getItem(app)).toEqual(coat);
  expect(app.services.photos.removedUris).not.toContain(replacement.uri);
  expectFilesToMatchRecords(app);
});
