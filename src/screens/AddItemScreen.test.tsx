import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { buildPhoto, CORRUPT_PHOTO } from '../../dev/fakes/fakePhotoService';
import { flushPromises, openTab, pressControl, renderApp } from '../../dev/testing/renderApp';
import { resumeAnalysis } from '../stores/analysisQueue';

const getItems = (app) => [...app.data.getState().items.values()];

async function takePhoto(configureServices = undefined) {
  const app = await renderApp({ configureServices });
  await openTab('Closet');
  await pressControl('Add');
  await pressControl('Take photo');
  return app;
}

it('saves the reviewed fields, including a tag that is still in its input', async () => {
  const app = await takePhoto();
  await pressControl('Jacket', 'radio');
  await pressControl('Use original photo');
  fireEvent(screen.getByLabelText('Good for sports'), 'valueChange', true);
  fireEvent.changeText(screen.getByLabelText('Price (GBP)'), '£12,50');
  fireEvent.changeText(screen.getByLabelText('Brand'), ' Acme ');
  fireEvent.changeText(screen.getByLabelText('Tags'), 'work, linen');
  await pressControl('Save to closet');

  expect(getItems(app)).toMatchObject([
    {
      type: 'jacket',
      category: 'outerwear',
      prefersOriginalImage: true,
      sportsOverride: true,
      price: 12.5,
      brand: 'Acme',
      tags: ['work', 'linen'],
    },
  ]);
});

it('shows the progress steps and can save as pending meanwhile', async () => {
  const app = await takePhoto(({ api }) => (api.behavior = 'deferred'));
  expect(screen.getByText('Removing background…')).toBeOnTheScreen();

  await pressControl('Save now, finish later');

  expect(getItems(app)).toMatchObject([{ aiStatus: 'pending' }]);
});

it('keeps the form on screen while a paused analysis is retried', async () => {
  const app = await takePhoto(({ api }) => (api.behavior = 'timeout'));
  app.services.api.behavior = 'deferred';

  await act(async () => resumeAnalysis(app));

  expect(screen.getByLabelText('Brand')).toBeOnTheScreen();
});

it('refuses to save without a category after a failed detection', async () => {
  const app = await takePhoto(({ api }) => (api.behavior = 'unavailable'));
  await pressControl('Save to closet');
  expect(screen.getByText("Couldn't detect; fill in manually")).toBeOnTheScreen();
  expect(getItems(app)).toEqual([]);
});

it('refuses to save without a color after a failed detection', async () => {
  const app = await takePhoto(({ api }) => (api.behavior = 'unavailable'));
  await pressControl('Category, Choose');
  await pressControl('Shoes', 'radio');
  await pressControl('Save to closet');
  expect(screen.getByText(/Choose a colour first/)).toBeOnTheScreen();
  expect(getItems(app)).toEqual([]);
});

it('saves a manual category and color after a failed detection', async () => {
  const app = await takePhoto(({ api }) => (api.behavior = 'unavailable'));
  await pressControl('Category, Choose');
  await pressControl('Shoes', 'radio');
  await pressControl('Colours, Choose');
  await pressControl('Cream', 'checkbox');
  await pressControl('Done');
  await pressControl('Save to closet');
  expect(getItems(app)).toMatchObject([{ category: 'shoes', colors: ['#EFE4C8'], aiStatus: 'failed' }]);
});

it('refuses a price that is not a number', async () => {
  const app = await takePhoto();
  fireEvent.changeText(screen.getByLabelText('Price (GBP)'), 'cheap');
  await pressControl('Save to closet');

  expect(screen.getByText('Enter the price as a number, such as 12.50.')).toBeOnTheScreen();
  expect(getItems(app)).toEqual([]);
});

it('announces a price error to the screen reader', async () => {
  await takePhoto();
  fireEvent.changeText(screen.getByLabelText('Price (GBP)'), 'cheap');
  fireEvent(screen.getByLabelText('Price (GBP)'), 'blur');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter the price as a number, such as 12.50.',
  );
});

it('keeps the form when the disk is full', async () => {
  const app = await takePhoto();
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Hand wash');
  const multiSet = jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('ENOSPC'));
  await pressControl('Save to closet');
  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();

  multiSet.mockRestore();
  await pressControl('Save to closet');

  expect(getItems(app)).toMatchObject([{ notes: 'Hand wash' }]);
});

it('rotates once on a double tap of Save', async () => {
  const app = await takePhoto();
  await pressControl('Rotate photo');
  const saveButton = screen.getByRole('button', { name: 'Save to closet' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushPromises();

  expect(getItems(app)).toHaveLength(1);
  expect(
    app.services.photos.renderCalls.filter(({ rotation }) => rotation).map(({ format }) => format),
  ).toEqual(['jpeg', 'png']);
});

it('removes the draft and its files after a confirmed discard', async () => {
  const app = await takePhoto();
  await pressControl('Close');
  await pressControl('Discard');

  expect(app.data.getState().drafts.size).toBe(0);
  expect(app.services.images.files.size).toBe(0);
});

it('reopens the camera until it is cancelled', async () => {
  await takePhoto(({ photos }) => (photos.cameraPhotos = ['a.jpg', 'b.jpg', 'c.jpg'].map(buildPhoto)));
  await pressControl('Keep shooting');
  expect(screen.getByText('3 of 3 ready')).toBeOnTheScreen();
});

it('shows a message when the photo cannot be decoded', async () => {
  await takePhoto(({ photos }) => (photos.cameraPhotos = [CORRUPT_PHOTO]));
  expect(screen.getByText(/Couldn't add that photo/)).toBeOnTheScreen();
});

it('links to the system settings when the camera is blocked', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await takePhoto(({ photos }) => (photos.cameraPermission = 'blocked'));
  await pressControl('Open settings');
  expect(openSettings).toHaveBeenCalled();
});
