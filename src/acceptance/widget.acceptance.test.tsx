import { buildItem, TEST_TODAY } from '../../dev/testing/records';
import { flushPromises, openTab, pressControl, renderApp } from '../../dev/testing/renderApp';
import { getDailyOutfit } from '../domain/suggestion/dailyRecords';
import { createPhoneWidgetService } from '../services/widgetService';

const mockNativeModule = { publish: jest.fn(), clear: jest.fn() };
jest.mock('../../modules/togs-widget', () => ({ requireWidgetModule: () => mockNativeModule }));

function getLastPublication() {
  const [payloadJson, thumbnailUris] = mockNativeModule.publish.mock.lastCall;
  return { payload: JSON.parse(payloadJson), thumbnailUris };
}

it('check 11: the native module receives the temperature, the outfit thumbnails and each new item count', async () => {
  const itemIds = ['coat', 'sweater', 'jeans', 'boots'];
  const app = await renderApp({
    items: itemIds.map((type) => buildItem(type, type)),
    configureServices: (services) => (services.widget = createPhoneWidgetService()),
  });
  await flushPromises();

  const { payload, thumbnailUris } = getLastPublication();
  const thumbnailPaths = itemIds.map((id) => `${id}-thumbnail.png`);
  expect(getDailyOutfit(app.data.getState(), TEST_TODAY).itemIds.toSorted()).toEqual(itemIds.toSorted());
  expect(payload).toMatchObject({ temperatureLabel: '8°', itemCount: 4, outfitThumbPaths: thumbnailPaths });
  expect(Object.values(thumbnailUris)).toEqual(thumbnailPaths.map(app.services.images.getUri));

  await openTab('Closet');
  await pressControl('Add');
  await pressControl('Choose photos');
  await pressControl('Save to closet');

  // The test clock stands still, so the update needs no timer and no background task.
  expect(getLastPublication().payload).toMatchObject({ itemCount: 5, itemCountLabel: '5 items' });
});
