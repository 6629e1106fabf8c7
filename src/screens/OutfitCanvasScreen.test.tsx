import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildItem, buildOutfit } from '../../dev/testing/records';
import { flushPromises, openTab, pressControl, renderApp } from '../../dev/testing/renderApp';

const items = [buildItem('shirt', 'shirt'), buildItem('jeans', 'jeans')];
const placements = items.map(({ id }) => ({
  itemId: id,
  centerX: 0.5,
  centerY: 0.5,
  size: 0.4,
  rotation: 0,
}));

async function editSelectedShirt() {
  const app = await renderApp({
    items,
    outfits: [buildOutfit('Monday', ['shirt', 'jeans'], { placements })],
  });
  await openTab('Outfits');
  await pressControl('Monday, Everyday');
  await pressControl('Edit on canvas');
  await pressControl('black shirt', 'radio');
  return app;
}

function dragShirt() {
  const events = [0, 0, 40, 40].map((translationX) => ({ translationX }));
  fireGestureHandler(getByGestureTestId('drag-shirt'), events);
}

async function saveShirtPlacement(app) {
  await flushPromises();
  await pressControl('Save outfit');
  return app.data.getState().outfits.get('Monday').placements[0];
}

it('saves a new manual outfit with its transforms', async () => {
  const app = await renderApp({ items });
  await openTab('Outfits');
  await pressControl('New outfit');
  await pressControl('black shirt', 'checkbox');
  await pressControl('black jeans', 'checkbox');
  await pressControl('Done, 2 items');
  await pressControl('Save outfit');
  await pressControl('Save');

  const [outfit] = app.data.getState().outfits.values();
  expect(outfit).toMatchObject({
    source: 'manual',
    saved: true,
    placements: [{ itemId: 'jeans' }, { itemId: 'shirt' }],
  });
});

it('rotates the selected item with a button', async () => {
  const app = await editSelectedShirt();
  await pressControl('Rotate right');
  expect((await saveShirtPlacement(app)).rotation).toBe(15);
});

it('resizes the selected item with a pinch', async () => {
  const app = await editSelectedShirt();
  fireGestureHandler(getByGestureTestId('pinch'), [{ scale: 1 }, { scale: 1 }, { scale: 2 }, { scale: 2 }]);
  expect((await saveShirtPlacement(app)).size).toBeCloseTo(0.8);
});

it('rotates the selected item with a twist', async () => {
  const app = await editSelectedShirt();
  fireGestureHandler(getByGestureTestId('rotation'), [
    { rotation: 0 },
    { rotation: 0 },
    { rotation: Math.PI / 2 },
    { rotation: Math.PI / 2 },
  ]);
  expect((await saveShirtPlacement(app)).rotation).toBeCloseTo(90);
});

it('moves an item with a drag', async () => {
  const app = await editSelectedShirt();
  dragShirt();
  expect((await saveShirtPlacement(app)).centerX).toBeGreaterThan(0.5);
});

it('does not move an item under one finger of a pinch', async () => {
  const app = await editSelectedShirt();
  getByGestureTestId('pinch').handlers.onTouchesDown({ numberOfTouches: 2 });
  dragShirt();
  expect((await saveShirtPlacement(app)).centerX).toBe(0.5);
});

it('cannot save a single item', async () => {
  await editSelectedShirt();
  await pressControl('Remove');
  expect(screen.getByRole('button', { name: 'Save outfit' })).toBeDisabled();
});

it('asks before discarding changes', async () => {
  await editSelectedShirt();
  await pressControl('Larger');
  await pressControl('Close');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
