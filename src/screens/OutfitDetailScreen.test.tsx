import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem, buildOutfit, TEST_TODAY } from '../../dev/testing/records';
import { openTab, pressControl, renderApp } from '../../dev/testing/renderApp';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///cache/outfit.png' }));

async function openOutfit() {
  const app = await renderApp({
    items: [buildItem('shirt', 'shirt'), buildItem('jeans', 'jeans')],
    outfits: [buildOutfit('Monday', ['shirt', 'jeans'])],
  });
  await openTab('Outfits');
  await pressControl('Monday, Everyday');
  return app;
}

async function renameOutfit(name) {
  await pressControl('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressControl('Save');
}

it('records a wear for today', async () => {
  const app = await openOutfit();
  await pressControl('Wear today');
  expect(app.data.getState().wearRecords.get(TEST_TODAY).outfits[0].itemIds).toEqual(['shirt', 'jeans']);
});

it('undoes the wear', async () => {
  const app = await openOutfit();
  await pressControl('Wear today');
  await pressControl('Worn today, Undo');
  expect(app.data.getState().wearRecords.size).toBe(0);
});

it('renames the outfit', async () => {
  await openOutfit();
  await renameOutfit('  Café <b>day</b> ');
  expect(screen.getByRole('heading', { name: 'Café <b>day</b>' })).toBeOnTheScreen();
});

it('refuses a blank name', async () => {
  await openOutfit();
  await renameOutfit('   ');
  expect(screen.getByText('Give the outfit a name.')).toBeOnTheScreen();
});

it('returns to the list after a deletion', async () => {
  await openOutfit();
  await pressControl('Delete');
  await pressControl('Delete');
  expect(screen.getByText('No saved outfits yet')).toBeOnTheScreen();
});

it('shares the flat lay as an image', async () => {
  const app = await openOutfit();
  await pressControl('Share as image');
  expect(app.services.sharedUris).toEqual(['file:///cache/outfit.png']);
});
