import { buildItem, buildOutfit, TEST_NOW, TEST_TODAY } from '../../dev/testing/records';
import { createEmptyData } from '../storage/emptyData';
import { getImportPreview, hasImportChanges, mergeBackup } from './backupMerge';
import { upsertRecords } from './records';

const items = [buildItem('shirt', 'shirt'), buildItem('jeans', 'jeans')];
const outfit = buildOutfit('outfit', ['shirt', 'jeans']);

function buildData(records) {
  const collections = Object.entries(records).map(([name, values]) => [
    name,
    upsertRecords(new Map(), values),
  ]);
  return { ...createEmptyData('C'), ...Object.fromEntries(collections) };
}

function buildBackup(records, settings = {}) {
  return { ...buildData(records), settings, exportedAt: TEST_NOW.toISOString() };
}

it("keeps the phone's version of an item that both have", () => {
  const backup = buildBackup({ items: [{ ...items[0], brand: 'Older edit' }] });

  expect([...mergeBackup(buildData({ items }), backup).items.values()]).toEqual(items);
});

it('saves an outfit that the phone has only as a suggestion', () => {
  const data = buildData({ items, outfits: [{ ...outfit, saved: false }] });

  expect(mergeBackup(data, buildBackup({ items, outfits: [outfit] })).outfits.get('outfit').saved).toBe(true);
});

it('unites the outfits worn on one day', () => {
  const looseItems = { outfitId: null, itemIds: ['shirt', 'jeans'] };
  const wornOutfit = { outfitId: 'outfit', itemIds: ['jeans'] };
  const data = buildData({ wearRecords: [{ date: TEST_TODAY, outfits: [looseItems] }] });
  const backup = buildBackup({
    wearRecords: [
      { date: TEST_TODAY, outfits: [{ outfitId: null, itemIds: ['jeans', 'shirt'] }, wornOutfit] },
    ],
  });

  expect(mergeBackup(data, backup).wearRecords.get(TEST_TODAY).outfits).toEqual([looseItems, wornOutfit]);
});

it('drops references to an item that neither has', () => {
  const backup = buildBackup({ items, outfits: [buildOutfit('outfit', ['shirt', 'jeans', 'missing'])] });

  expect(mergeBackup(buildData({}), backup).outfits.get('outfit').itemIds).toEqual(['shirt', 'jeans']);
});

it('restores the settings only into an empty closet', () => {
  const backup = buildBackup({}, { unit: 'F' });

  expect(mergeBackup(buildData({}), backup).settings.unit).toBe('F');
  expect(mergeBackup(buildData({ items }), backup).settings.unit).toBe('C');
});

it('finds no change in a backup that was already merged', () => {
  const records = { items, outfits: [outfit], wearRecords: [{ date: TEST_TODAY, outfits: [] }] };
  const images = { storedPaths: new Set(), archivedPaths: new Set() };

  expect(hasImportChanges(getImportPreview(buildData(records), buildBackup(records), images))).toBe(false);
});

it('clears an imported reason that names an item which the phone has edited since', () => {
  const data = buildData({ items: [{ ...items[0], type: 'blouse' }, items[1]] });
  const backup = buildBackup({ items, outfits: [{ ...outfit, reason: 'Black shirt with black jeans.' }] });

  expect(mergeBackup(data, backup).outfits.get('outfit').reason).toBeNull();
});

it('keeps the city that was entered on this phone when it restores the settings', () => {
  const manualCity = { name: 'Oslo', lat: 59.91, lon: 10.75 };
  const emptyData = buildData({});
  const data = { ...emptyData, settings: { ...emptyData.settings, manualCity } };

  expect(mergeBackup(data, buildBackup({ items }, { manualCity: null })).settings.manualCity).toEqual(
    manualCity,
  );
});
