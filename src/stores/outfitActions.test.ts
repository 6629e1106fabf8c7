import { buildItem, buildOutfit, TEST_TODAY } from '../../dev/testing/records';
import { createTestApp } from '../../dev/testing/testApp';
import { arrangeFlatLay } from '../domain/flatLay';
import { deleteOutfit, saveCanvasOutfit } from './outfitActions';

const items = [buildItem('shirt', 'shirt'), buildItem('jeans', 'jeans'), buildItem('boots', 'boots')];
const outfit = buildOutfit('outfit', ['shirt', 'jeans', 'boots'], {
  source: 'ai',
  reason: 'Black shirt with jeans.',
});
const details = { name: 'Edited', occasion: 'work' };

it('keeps the reason when the canvas only moves items', async () => {
  const app = await createTestApp({ items, outfits: [outfit] });
  await saveCanvasOutfit(app, 'outfit', arrangeFlatLay(items), details);
  expect(app.data.getState().outfits.get('outfit').reason).toBe(outfit.reason);
});

it('drops the reason when the canvas changes the items', async () => {
  const app = await createTestApp({ items, outfits: [outfit] });
  await saveCanvasOutfit(app, 'outfit', arrangeFlatLay(items.slice(1)), details);
  expect(app.data.getState().outfits.get('outfit')).toMatchObject({ reason: null, source: 'manual' });
});

it("leaves Today unchanged when today's saved outfit is deleted", async () => {
  const suggestion = {
    date: TEST_TODAY,
    outfitId: 'outfit',
    weatherSnapshotId: null,
    occasion: 'everyday',
    shownOutfitIds: ['outfit'],
  };
  const app = await createTestApp({ items, outfits: [outfit], dailySuggestions: [suggestion] });
  await deleteOutfit(app, 'outfit');
  expect(app.data.getState().dailySuggestions.get(TEST_TODAY)).toEqual(suggestion);
  expect(app.data.getState().outfits.get('outfit').saved).toBe(false);
});

it('keeps the wear history of a deleted outfit', async () => {
  const wearRecord = { date: '2027-01-05', outfits: [{ outfitId: 'outfit', itemIds: outfit.itemIds }] };
  const app = await createTestApp({ items, outfits: [outfit], wearRecords: [wearRecord] });
  await deleteOutfit(app, 'outfit');
  expect(app.data.getState().wearRecords.get('2027-01-05')).toEqual(wearRecord);
});
