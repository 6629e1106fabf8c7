import { buildPhoto, CORRUPT_PHOTO } from '../../dev/fakes/fakePhotoService';
import { buildPendingItem, buildShirts, expectFilesToMatchRecords } from '../../dev/testing/items';
import { buildItem } from '../../dev/testing/records';
import { createTestApp, restartTestApp } from '../../dev/testing/testApp';
import { addDraft, addDrafts, discardDrafts, recoverDrafts, saveDrafts } from './draftActions';

const getDraftIds = (app) => [...app.data.getState().drafts.keys()];

describe('addDraft', () => {
  it('stores a pending draft with a 1024 px JPEG and a 384 px thumbnail', async () => {
    const app = await createTestApp();
    const id = await addDraft(app, buildPhoto('shirt.heic'));

    const draft = (await restartTestApp(app.services)).data.getState().drafts.get(id);
    expect(draft).toMatchObject({ aiStatus: 'pending', category: null, imageAspectRatio: 0.75 });
    expect(app.services.photos.renderCalls).toMatchObject([
      { format: 'jpeg', maxEdge: 1024 },
      { format: 'jpeg', maxEdge: 384 },
    ]);
    expectFilesToMatchRecords(app);
  });

  it('removes the temporary files', async () => {
    const app = await createTestApp();
    await addDraft(app, buildPhoto('shirt.jpg'));
    expect(app.services.photos.removedUris).toEqual([
      'file:///cache/1.jpeg',
      'file:///cache/2.jpeg',
      'file:///picker/shirt.jpg',
    ]);
  });

  it.each([
    [4_000_000, /\.png$/],
    [4_000_001, /\.jpg$/],
  ])('stores a PNG of %d bytes as %s', async (byteCount, expectedName) => {
    const app = await createTestApp();
    jest.spyOn(app.services.images, 'readBytes').mockResolvedValue(new Uint8Array(byteCount));

    const id = await addDraft(app, buildPhoto('shirt.png'));

    expect(app.data.getState().drafts.get(id).imageOriginalPath).toMatch(expectedName);
    expectFilesToMatchRecords(app);
  });

  it('leaves no file when the record cannot be written', async () => {
    const app = await createTestApp();
    jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('ENOSPC'));

    await expect(addDraft(app, buildPhoto('shirt.jpg'))).rejects.toThrow('ENOSPC');
    expect(app.services.images.files.size).toBe(0);
  });
});

it('continues a batch after a corrupt photo', async () => {
  const app = await createTestApp();
  await addDrafts(app, [buildPhoto('a.jpg'), CORRUPT_PHOTO, buildPhoto('b.jpg')]);

  expect(getDraftIds(app)).toHaveLength(2);
  expect(app.analysis.getState()).toMatchObject({ importingPhotoCount: 0, failedImportCount: 1 });
});

describe('saveDrafts', () => {
  it('saves what fits the free limit and keeps the rest as drafts', async () => {
    const app = await createTestApp({ items: buildShirts(28), drafts: buildShirts(5, 'draft') });

    expect(await saveDrafts(app, getDraftIds(app))).toEqual({ savedCount: 2, overLimitCount: 3 });
    expect(getDraftIds(app)).toEqual(['draft-2', 'draft-3', 'draft-4']);
  });

  it('gives the last slot to a detected draft', async () => {
    const drafts = [{ ...buildPendingItem('floor'), aiStatus: 'failed' }, buildItem('coat', 'coat')];
    const app = await createTestApp({ items: buildShirts(29), drafts });

    await saveDrafts(app, getDraftIds(app));

    expect(getDraftIds(app)).toEqual(['floor']);
  });

  it('does not pass the limit with concurrent calls', async () => {
    const app = await createTestApp({ items: buildShirts(29), drafts: buildShirts(2, 'draft') });
    await Promise.all([saveDrafts(app, ['draft-0']), saveDrafts(app, ['draft-1'])]);
    expect(app.data.getState().items.size).toBe(30);
  });

  it('reports nothing over the limit when the same draft is saved twice', async () => {
    const app = await createTestApp({ items: buildShirts(29), drafts: buildShirts(1, 'draft') });
    const [, secondResult] = await Promise.all([saveDrafts(app, ['draft-0']), saveDrafts(app, ['draft-0'])]);
    expect(secondResult).toEqual({ savedCount: 0, overLimitCount: 0 });
  });

  it('has no limit with premium', async () => {
    const app = await createTestApp({
      items: buildShirts(30),
      drafts: buildShirts(2, 'draft'),
      isPremium: true,
    });
    expect(await saveDrafts(app, getDraftIds(app))).toEqual({ savedCount: 2, overLimitCount: 0 });
  });
});

it('removes the files of a discarded draft', async () => {
  const app = await createTestApp({ drafts: buildShirts(2) });
  await discardDrafts(app, ['shirt-0']);

  expect(getDraftIds(app)).toEqual(['shirt-1']);
  expectFilesToMatchRecords(app);
});

it("adds the photo of Android's pending camera result", async () => {
  const app = await createTestApp();
  app.services.photos.pendingPhotos = [buildPhoto('camera.jpg')];
  await recoverDrafts(app);
  expect(getDraftIds(app)).toHaveLength(1);
});
