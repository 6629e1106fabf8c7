import { fireEvent, screen } from '@testing-library/react-native';

import { buildPhoto, CORRUPT_PHOTO } from '../../dev/fakes/fakePhotoService';
import { buildShirts } from '../../dev/testing/items';
import { flushPromises, openTab, pressControl, relaunchApp, renderApp } from '../../dev/testing/renderApp';

const PHOTOS = ['a.jpg', 'b.jpg', 'c.jpg'].map(buildPhoto);

async function choosePhotos(libraryPhotos, items = []) {
  const app = await renderApp({
    items,
    configureServices: ({ photos }) => Object.assign(photos, { libraryPhotos }),
  });
  await openTab('Closet');
  await pressControl('Add');
  await pressControl('Choose photos');
  return app;
}

it('saves the other photos when one is corrupt', async () => {
  const app = await choosePhotos([CORRUPT_PHOTO, ...PHOTOS]);
  expect(screen.getByText("Couldn't add 1 photo.")).toBeOnTheScreen();

  await pressControl('Save all 3');

  expect(app.data.getState().items.size).toBe(3);
});

it('edits one draft and returns to the grid', async () => {
  await choosePhotos(PHOTOS);
  fireEvent.press(screen.getAllByRole('button', { name: 'navy shirt' })[1]);
  await flushPromises();
  await pressControl('Blouse', 'radio');
  await pressControl('Save changes');

  expect(screen.getByRole('button', { name: 'navy blouse' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save all 3' })).toBeOnTheScreen();
});

it('saves what fits the free limit and says how many did not', async () => {
  const app = await choosePhotos(PHOTOS, buildShirts(29));
  await pressControl('Save 1 of 3');

  expect(screen.getByText(/Saved 1 item\. 2 didn't fit/)).toBeOnTheScreen();
  expect(app.data.getState().items.size).toBe(30);
});

it('resumes after a restart', async () => {
  await relaunchApp(await choosePhotos(PHOTOS));
  await openTab('Closet');
  await pressControl('Review');

  expect(screen.getByText('3 of 3 ready')).toBeOnTheScreen();
});

it('opens one picker on a double tap', async () => {
  const app = await choosePhotos(PHOTOS);
  const openLibrary = jest.spyOn(app.services.photos, 'choosePhotos');
  const button = screen.getByRole('button', { name: 'Choose more photos' });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushPromises();
  expect(openLibrary).toHaveBeenCalledTimes(1);
});
