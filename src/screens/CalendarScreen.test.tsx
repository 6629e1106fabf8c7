import { screen } from '@testing-library/react-native';

import { buildItem, buildOutfit } from '../../dev/testing/records';
import { openTab, pressControl, renderApp } from '../../dev/testing/renderApp';

const items = [buildItem('shirt', 'shirt'), buildItem('jeans', 'jeans')];
const wearRecord = { date: '2027-01-05', outfits: [{ outfitId: 'Monday', itemIds: ['shirt', 'jeans'] }] };

async function openDay(dayLabel) {
  const app = await renderApp({
    items,
    outfits: [buildOutfit('Monday', ['shirt', 'jeans'])],
    wearRecords: [wearRecord],
  });
  await openTab('Outfits');
  await pressControl('Calendar');
  await pressControl(dayLabel, 'radio');
  return app;
}

it('logs a saved outfit on a past day', async () => {
  await openDay('8 January 2027');
  await pressControl('Log an outfit');
  await pressControl('Monday, Everyday');
  expect(screen.getByLabelText('8 January 2027, outfit worn')).toBeOnTheScreen();
});

it('corrects the items of a past day', async () => {
  const app = await openDay('5 January 2027, outfit worn');
  await pressControl('Change');
  await pressControl('black shirt', 'checkbox');
  await pressControl('Done, 1 item');
  expect(app.data.getState().wearRecords.get('2027-01-05').outfits).toEqual([
    { outfitId: null, itemIds: ['jeans'] },
  ]);
});

it('undoes the removal of a logged outfit', async () => {
  const app = await openDay('5 January 2027, outfit worn');
  await pressControl('Remove');
  expect(app.data.getState().wearRecords.size).toBe(0);
  await pressControl('Undo');
  expect(app.data.getState().wearRecords.get('2027-01-05')).toEqual(wearRecord);
});

it('plans a saved outfit for a future day', async () => {
  const app = await openDay('20 January 2027');
  await pressControl('Plan an outfit');
  await pressControl('Monday, Everyday');
  expect(app.data.getState().plannedOutfits.get('2027-01-20').outfitId).toBe('Monday');
});

it('keeps the link to the worn outfit when its items are confirmed unchanged', async () => {
  const app = await openDay('5 January 2027, outfit worn');
  await pressControl('Change');
  await pressControl('Done, 2 items');
  expect(app.data.getState().wearRecords.get('2027-01-05')).toEqual(wearRecord);
});

it('plans an outfit that is created for a future day', async () => {
  await openDay('20 January 2027');
  await pressControl('Plan an outfit');
  await pressControl('Create a new outfit');
  await pressControl('black shirt', 'checkbox');
  await pressControl('black jeans', 'checkbox');
  await pressControl('Done, 2 items');
  await pressControl('Save outfit');
  await pressControl('Save');
  expect(screen.getByText('Planned: My outfit')).toBeOnTheScreen();
});
