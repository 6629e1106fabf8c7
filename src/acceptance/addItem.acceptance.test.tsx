import { act, screen } from '@testing-library/react-native';

import { SHIRT_ANALYSIS } from '../../dev/fakes/fakeWardrobeApi';
import { buildShirts } from '../../dev/testing/items';
import { flushPromises, openTab, pressControl, renderApp } from '../../dev/testing/renderApp';

const getItems = (app) => [...app.data.getState().items.values()];

async function addLibraryPhoto() {
  await openTab('Closet');
  await pressControl('Add');
  await pressControl('Choose photos');
}

it('check 2: a photo of a shirt pre-fills the category and a colour, and shows the cut-out', async () => {
  const app = await renderApp();
  await addLibraryPhoto();

  expect(screen.getByRole('button', { name: 'Category, Top' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Colours, Navy' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Cut-out of navy shirt' })).toBeOnTheScreen();

  await pressControl('Save to closet');

  expect(screen.getByRole('button', { name: 'navy shirt' })).toBeOnTheScreen();
  // The stored cut-out is the server's PNG. e2e/flows/addItem.spec.ts checks the real one for transparency.
  const cutoutBytes = await app.services.images.readBytes(getItems(app)[0].imageCutoutPath);
  expect(new TextDecoder().decode(cutoutBytes)).toBe(SHIRT_ANALYSIS.cutoutPng);
});

it('check 3: at 30 items a free user who taps Add gets the Paywall and no item', async () => {
  const app = await renderApp({ items: buildShirts(30) });
  await openTab('Closet');
  await pressControl('Add');

  expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  expect(getItems(app)).toHaveLength(30);
  expect(app.data.getState().drafts.size).toBe(0);
});

it('check 9: an offline add saves as pending and is detected on reconnect', async () => {
  const app = await renderApp({ configureServices: ({ connectivity }) => connectivity.setOnline(false) });
  await addLibraryPhoto();
  expect(screen.getByText(/You're offline\. Save now/)).toBeOnTheScreen();
  await pressControl('Save to closet');

  expect(screen.getByRole('button', { name: 'new item, pending' })).toBeOnTheScreen();
  expect(getItems(app)).toMatchObject([{ aiStatus: 'pending' }]);

  act(() => app.services.connectivity.setOnline(true));
  await flushPromises();

  expect(screen.getByRole('button', { name: 'navy shirt' })).toBeOnTheScreen();
  expect(getItems(app)).toMatchObject([{ aiStatus: 'done', category: 'top' }]);
  expect(app.services.api.analyzedPhotos).toHaveLength(1);
});
