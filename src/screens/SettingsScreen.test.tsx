import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { exportArchive } from '../../dev/testing/archives';
import { buildLargeWardrobe } from '../../dev/testing/largeWardrobe';
import { buildItem } from '../../dev/testing/records';
import { pressControl, renderApp } from '../../dev/testing/renderApp';
import { createTestApp } from '../../dev/testing/testApp';

const items = [buildItem('shirt', 'shirt')];

async function openSettings(options) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return app;
}

it('stores the temperature unit', async () => {
  const app = await openSettings();
  await pressControl('°F', 'radio');
  expect(app.data.getState().settings.unit).toBe('F');
});

it.each([
  [/^Default occasion/, 'Work', { defaultOccasion: 'work' }],
  [/^Personal fit/, /^I run cold/, { warmthOffset: 1 }],
])('stores the choice of the row %s', async (rowName, choiceName, expectedSettings) => {
  const app = await openSettings();
  await pressControl(rowName);
  await pressControl(choiceName, 'radio');
  expect(app.data.getState().settings).toMatchObject(expectedSettings);
});

it('gives a switch the label prop that its native view reads', async () => {
  await openSettings();
  expect(screen.getByLabelText('Dark mode')).toHaveProp('accessibilityLabel', 'Dark mode');
});

it.each([
  ['granted', true, 'Notifications, 07:30'],
  ['granted', false, 'Notifications, Off'],
  ['blocked', true, 'Notifications, Off, Not allowed on this phone'],
])(
  'describes notifications with permission %s and alerts %s',
  async (permission, areAlertsOn, expectedName) => {
    await openSettings({
      settings: { dailyOutfitAlerts: areAlertsOn, outerwearAlerts: areAlertsOn },
      configureServices: ({ notifications }) => Object.assign(notifications, { permission }),
    });

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  },
);

it("opens the store's subscription page for a subscriber", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openSettings({ isPremium: true });
  await pressControl('Manage subscription');

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('subscriptions'));
});

it.each([
  [{ entitlement: { isPremium: true, expiresAt: null } }, /Premium is restored/],
  [{}, /Nothing to restore/],
  [{ isUnreachable: true }, /Couldn't reach the store/],
])('reports the outcome of a restore with billing %j', async (billingState, expectedMessage) => {
  const app = await openSettings();
  Object.assign(app.services.billing, billingState);
  await pressControl('Restore purchases');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('shares the export', async () => {
  const app = await openSettings({ items });
  await pressControl(/^Export/);

  expect(app.services.sharedUris).toEqual(['file:///cache/exports/togs-2027-01-12.zip']);
});

it('reports a full disk during an export', async () => {
  const app = await openSettings({ items });
  app.services.archiveFiles.isDiskFull = true;
  await pressControl(/^Export/);

  expect(screen.getByText(/Couldn't export/)).toBeOnTheScreen();
  expect(app.services.sharedUris).toEqual([]);
});

async function previewImportOf35Items() {
  const source = await createTestApp(buildLargeWardrobe({ itemCount: 35, outfitCount: 2, wearDayCount: 3 }));
  const app = await openSettings();
  app.services.archiveFiles.pickedBytes = await exportArchive(source);
  await pressControl(/^Import/);
  return app;
}

it('imports nothing and closes the file when the preview is cancelled', async () => {
  const app = await previewImportOf35Items();
  await pressControl('Cancel');
  expect(app.data.getState().items.size).toBe(0);
  expect(app.services.archiveFiles.openFileCount).toBe(0);
});

it('imports past the free limit after the preview is confirmed', async () => {
  const app = await previewImportOf35Items();
  expect(screen.getByText(/You'll keep all 35 items/)).toBeOnTheScreen();
  await pressControl('Import');
  expect(app.data.getState().items.size).toBe(35);
  expect(app.services.archiveFiles.openFileCount).toBe(0);
});

it('names the cause when a file cannot be imported', async () => {
  const app = await openSettings();
  app.services.archiveFiles.pickedBytes = new Uint8Array(100);
  await pressControl(/^Import/);

  expect(screen.getByText(/This isn't a ZIP file.*Nothing was changed/)).toBeOnTheScreen();
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const app = await openSettings({ items });
  await pressControl('Delete all data');
  await pressControl('Cancel');
  expect(app.data.getState().items.size).toBe(1);
});

it('deletes all data and returns to onboarding', async () => {
  const app = await openSettings({ items });
  await pressControl('Delete all data');
  await pressControl('Delete everything');
  expect(app.data.getState()).toMatchObject({
    items: new Map(),
    settings: { hasCompletedOnboarding: false },
  });
  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});
