import { createFakeServices } from '../../dev/fakes/fakeServices';
import { buildItem, buildOutfit, TEST_NOW, TEST_TODAY } from '../../dev/testing/records';
import { createTestApp, restartTestApp } from '../../dev/testing/testApp';
import { injectWriteFault } from '../../dev/testing/writeFaults';
import { createAppContext } from './appContext';
import { loadData } from './loadActions';

const items = [buildItem('shirt', 'shirt'), buildItem('jeans', 'jeans'), buildItem('boots', 'boots')];
const outfit = buildOutfit('outfit', ['shirt', 'jeans', 'boots']);

function buildSuggestion(date, outfitId) {
  return { date, outfitId, shownOutfitIds: [outfitId], weatherSnapshotId: null, occasion: 'everyday' };
}

async function loadState(services) {
  return (await restartTestApp(services)).data.getState();
}

describe('repair', () => {
  it('removes a missing item from its outfits', async () => {
    const { services } = await createTestApp({ items, outfits: [outfit] });
    services.storage.rows.delete('items/boots');

    expect((await loadState(services)).outfits.get('outfit').itemIds).toEqual(['shirt', 'jeans']);
  });

  it('removes plans and suggestions of a missing outfit', async () => {
    const { services } = await createTestApp({
      plannedOutfits: [{ date: TEST_TODAY, outfitId: 'missing' }],
      dailySuggestions: [buildSuggestion(TEST_TODAY, 'missing')],
    });

    expect(await loadState(services)).toMatchObject({
      plannedOutfits: new Map(),
      dailySuggestions: new Map(),
    });
  });

  it('removes a draft that is also an item, and keeps their images', async () => {
    const { services } = await createTestApp({ items, drafts: [items[0]] });

    expect((await loadState(services)).drafts.size).toBe(0);
    expect(services.images.files.size).toBe(9);
  });

  it('keeps references to a quarantined item, at later starts too', async () => {
    const { services } = await createTestApp({ items, outfits: [outfit] });
    services.storage.rows.set('items/boots', '{');
    await loadState(services);

    expect((await loadState(services)).outfits.get('outfit')).toEqual(outfit);
  });

  it('keeps the plan of a quarantined outfit', async () => {
    const { services } = await createTestApp({
      items,
      plannedOutfits: [{ date: TEST_TODAY, outfitId: 'outfit' }],
    });
    services.storage.rows.set('outfits/outfit', '{');

    expect((await loadState(services)).plannedOutfits.size).toBe(1);
  });

  it('does not fail the load when it cannot be stored', async () => {
    const { services } = await createTestApp({ items, drafts: [items[0]] });
    injectWriteFault(services, 'kill', 0);

    expect((await restartTestApp(services)).session.getState().loadStatus).toBe('ready');
  });
});

describe('orphan image removal', () => {
  it('removes only the files that no item or draft names', async () => {
    const { services } = await createTestApp({ items, drafts: [buildItem('draft', 'coat')] });
    const expectedFileNames = [...services.images.files.keys()];
    await services.images.writeBase64('orphan.png', '');
    await loadState(services);

    expect([...services.images.files.keys()]).toEqual(expectedFileNames);
  });

  it('does not run while an item is in quarantine', async () => {
    const { services } = await createTestApp({ items });
    services.storage.rows.set('items/boots', '{');
    await loadState(services);
    await loadState(services);

    expect(services.images.files.has('boots-original.jpg')).toBe(true);
  });

  it('does not run again in a running app, where a photo may precede its record', async () => {
    const app = await createTestApp();
    await app.services.images.writeBase64('being-added.jpg', '');
    await loadData(app);

    expect(app.services.images.files.has('being-added.jpg')).toBe(true);
  });
});

it('shares one read between concurrent calls', async () => {
  const app = createAppContext(createFakeServices(TEST_NOW));
  const getAllKeys = jest.spyOn(app.services.storage, 'getAllKeys');

  await Promise.all([loadData(app), loadData(app)]);

  expect(getAllKeys).toHaveBeenCalledTimes(1);
});
