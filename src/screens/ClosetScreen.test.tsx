import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildItem, buildOutfit } from '../../dev/testing/records';
import { flushPromises, openTab, pressControl, renderApp } from '../../dev/testing/renderApp';
import { updateItems } from '../stores/itemActions';

// No shoes, so Today draws no outfit behind the Closet.
const items = [
  buildItem('shirt', 'shirt', { tags: ['office'] }),
  buildItem('sweater', 'sweater'),
  buildItem('coat', 'coat'),
];

async function openCloset(options = {}) {
  const app = await renderApp({ items, ...options });
  await openTab('Closet');
  return app;
}

const getTileLabels = () =>
  screen
    .queryAllByRole('button', { name: /^black / })
    .map((tile) => tile.props.accessibilityLabel)
    .sort();

it('counts archived items toward the free limit while hiding them', async () => {
  await openCloset({ items: [items[0], buildItem('coat', 'coat', { isArchived: true })] });
  expect(screen.getByText('2/30')).toBeOnTheScreen();
  expect(getTileLabels()).toEqual(['black shirt']);
});

it('filters by tag chip', async () => {
  await openCloset();
  await pressControl('office 1', 'checkbox');
  expect(getTileLabels()).toEqual(['black shirt']);
});

it('keeps its filter after an item is edited', async () => {
  await openCloset();
  await pressControl('Tops 2', 'radio');
  await pressControl('black shirt');
  await pressControl('Add to favourites');
  await pressControl('Back');
  expect(getTileLabels()).toEqual(['black shirt, favourite', 'black sweater']);
});

it('deletes the items selected with a long press', async () => {
  const app = await openCloset();
  fireEvent(screen.getByRole('button', { name: 'black shirt' }), 'longPress');
  await pressControl('black coat', 'checkbox');
  await pressControl('Delete');
  await pressControl('Delete');
  expect([...app.data.getState().items.keys()]).toEqual(['sweater']);
});

it('keeps the selection when the finger lifts after a long press', async () => {
  await openCloset();
  await userEvent.longPress(screen.getByRole('button', { name: 'black shirt' }), { duration: 600 });
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

it('forgets a selection that a category filter has hidden', async () => {
  await openCloset();
  fireEvent(screen.getByRole('button', { name: 'black shirt' }), 'longPress');
  await pressControl(/^Outerwear/, 'radio');
  await pressControl(/^All/, 'radio');
  expect(screen.queryByText('1 selected')).toBeNull();
});

it('keeps the item when the user declines to delete an outfit left with one item', async () => {
  const app = await openCloset({ outfits: [buildOutfit('pair', ['shirt', 'coat'])] });
  await pressControl('black shirt');
  await pressControl('Delete');
  await pressControl('Delete');
  await pressControl('Keep everything');
  expect(app.data.getState().items.has('shirt')).toBe(true);
});

it('returns to the grid after deleting from Item Detail', async () => {
  await openCloset();
  await pressControl('black shirt');
  await pressControl('Delete');
  await pressControl('Delete');
  expect(getTileLabels()).toEqual(['black coat', 'black sweater']);
});

it('marks all laundry clean in one tap', async () => {
  const app = await openCloset({ items: items.map((item) => ({ ...item, isInLaundry: true })) });
  await pressControl('Mark all clean');
  expect([...app.data.getState().items.values()].filter((item) => item.isInLaundry)).toEqual([]);
});

it('shows a message when a change cannot be saved', async () => {
  const app = await openCloset();
  await pressControl('black shirt');
  jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('ENOSPC'));
  await pressControl('Add to favourites');
  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
});

it('re-renders one tile when an item becomes a favorite', async () => {
  const app = await openCloset();
  // Each render of a tile's image resolves its URI.
  const getUri = jest.spyOn(app.services.images, 'getUri');
  await act(() => updateItems(app, ['coat'], { favorite: true }));
  expect(getUri.mock.calls).toEqual([['coat-thumbnail.png']]);
});

it('mounts a bounded number of tiles', async () => {
  await openCloset({ items: Array.from({ length: 600 }, (_, index) => buildItem(`coat-${index}`, 'coat')) });
  expect(screen.getAllByTestId(/thumbnail/).length).toBeLessThan(60);
});

it('mounts at most one row below the viewport until the user scrolls', async () => {
  await openCloset({ items: Array.from({ length: 600 }, (_, index) => buildItem(`coat-${index}`, 'coat')) });
  // The 844-point viewport shows 8 rows of 120 points.
  expect(screen.getAllByTestId(/thumbnail/).length).toBeLessThanOrEqual(9 * 3);
});

it('shows the image of its new item in a recycled tile', async () => {
  const shirts = Array.from({ length: 40 }, (_, index) => buildItem(`shirt-${index}`, 'shirt'));
  await openCloset({ items: [...shirts, buildItem('coat', 'coat', { createdAt: '2020-01-01T00:00:00Z' })] });
  await pressControl(/^Outerwear/, 'radio');
  expect(screen.getAllByTestId(/thumbnail/).map((image) => image.props.testID)).toEqual([
    'coat-thumbnail.png',
  ]);
});

it('decodes thumbnails only', async () => {
  await openCloset();
  expect(screen.getAllByTestId(/thumbnail/)).toHaveLength(3);
  expect(screen.queryAllByTestId(/cutout|original/)).toEqual([]);
});

it('shows a placeholder for a missing image', async () => {
  await openCloset();
  fireEvent(screen.getByTestId('coat-thumbnail.png'), 'error', { nativeEvent: { error: 'File not found' } });
  expect(screen.getByTestId('missing-image')).toBeOnTheScreen();
});

it("closes a sheet on Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openCloset();
  await pressControl('Filter and sort');
  act(() => void addListener.mock.lastCall[1]());
  await flushPromises();
  expect(screen.queryByText('Show only')).toBeNull();
});
