import { exportArchive } from '../../dev/testing/archives';
import { buildLargeWardrobe } from '../../dev/testing/largeWardrobe';
import { buildItem, TEST_TODAY } from '../../dev/testing/records';
import { createTestApp, restartTestApp } from '../../dev/testing/testApp';
import { createEmptyData } from '../storage/emptyData';
import { deleteAllData } from './deleteAllActions';
import { hasPremium } from './entitlementActions';

function createFilledApp(options = {}) {
  return createTestApp({
    ...buildLargeWardrobe({ itemCount: 5, outfitCount: 2, wearDayCount: 3 }),
    drafts: [buildItem('draft', 'coat')],
    settings: { manualCity: { name: 'Oslo', lat: 59.91, lon: 10.75 } },
    ...options,
  });
}

it('leaves the data of a fresh install', async () => {
  const app = await createFilledApp();
  await deleteAllData(app);

  expect(app.services.images.files.size).toBe(0);
  expect((await restartTestApp(app.services)).data.getState()).toEqual(createEmptyData('C'));
});

it('removes quarantined records', async () => {
  const { services } = await createFilledApp();
  services.storage.rows.set('items/corrupt', '{"notes":"private');
  await deleteAllData(await restartTestApp(services));

  expect([...services.storage.rows.values()].join()).not.toContain('private');
});

it('clears the caches, the notifications and the widget', async () => {
  const app = await createFilledApp();
  const { archiveFiles, notifications, widget } = app.services;
  await exportArchive(app);
  notifications.scheduled = [{ time: '2027-01-13T07:30:00.000Z', title: 'Outfit', body: 'Shirt' }];
  widget.payload = { itemCount: 5 };

  await deleteAllData(app);

  expect([archiveFiles.exportedBytes, notifications.scheduled, widget.payload]).toEqual([null, [], null]);
});

it("keeps the entitlement and today's usage", async () => {
  const usage = { date: TEST_TODAY, suggestionsUsed: 3 };
  const app = await createFilledApp({ isPremium: true, usage });
  await deleteAllData(app);
  const restartedApp = await restartTestApp(app.services);

  expect(hasPremium(restartedApp)).toBe(true);
  expect(restartedApp.data.getState().usage).toEqual(usage);
});

it('reports a failed step and still runs the others', async () => {
  const app = await createFilledApp();
  jest.spyOn(app.services.widget, 'clear').mockRejectedValue(new Error('container is unavailable'));

  await expect(deleteAllData(app)).rejects.toThrow('container is unavailable');
  expect(app.services.images.files.size).toBe(0);
});
