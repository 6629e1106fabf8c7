import { buildItem, buildOutfit, TEST_TOMORROW } from '../../dev/testing/records';
import { createTestApp } from '../../dev/testing/testApp';
import { deleteItems, markLaundryClean, updateItems } from './itemActions';

const items = [buildItem('shirt', 'shirt'), buildItem('jeans', 'jeans'), buildItem('boots', 'boots')];

it('writes one record when an item becomes a favorite', async () => {
  const app = await createTestApp({ items });
  const multiSet = jest.spyOn(app.services.storage, 'multiSet');
  await updateItems(app, ['jeans'], { favorite: true });
  expect(multiSet.mock.calls.flat(2).map(([key]) => key)).toEqual(['items/jeans']);
});

it("removes a deleted item's image files", async () => {
  const app = await createTestApp({ items: [items[0]] });
  await deleteItems(app, ['shirt']);
  expect(await app.services.images.listFileNames()).toEqual([]);
});

it('drops the reason of an outfit that lost an item', async () => {
  const app = await createTestApp({
    items,
    outfits: [buildOutfit('outfit', ['shirt', 'jeans', 'boots'], { reason: 'Black shirt with jeans.' })],
  });
  await deleteItems(app, ['shirt']);
  expect(app.data.getState().outfits.get('outfit')).toMatchObject({
    itemIds: ['jeans', 'boots'],
    reason: null,
  });
});

it('removes the plan of an outfit that is left with one item', async () => {
  const app = await createTestApp({
    items,
    outfits: [buildOutfit('outfit', ['shirt', 'jeans'])],
    plannedOutfits: [{ date: TEST_TOMORROW, outfitId: 'outfit' }],
  });
  await deleteItems(app, ['shirt']);
  expect(app.data.getState().plannedOutfits.size).toBe(0);
});

it('marks archived laundry clean too', async () => {
  const app = await createTestApp({
    items: [buildItem('coat', 'coat', { isInLaundry: true, isArchived: true })],
  });
  await markLaundryClean(app);
  expect(app.data.getState().items.get('coat').isInLaundry).toBe(false);
});
