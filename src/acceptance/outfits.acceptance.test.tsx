import { screen } from '@testing-library/react-native';

import { buildItem, buildOutfit } from '../../dev/testing/records';
import { openTab, pressControl, relaunchApp, renderApp } from '../../dev/testing/renderApp';

const items = [buildItem('sweater', 'sweater'), buildItem('jeans', 'jeans'), buildItem('boots', 'boots')];

it('check 7: a saved daily outfit reopens in one tap after a relaunch', async () => {
  const app = await renderApp({ items });
  await pressControl('Save outfit');

  await relaunchApp(app);
  await openTab('Outfits');
  await pressControl(/Tuesday, Everyday$/);

  expect(screen.getByText('3 items')).toBeOnTheScreen();
  for (const name of ['black sweater', 'black jeans', 'black boots']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

it('check 8: deleting an item warns about its 2 outfits and removes it from both', async () => {
  const app = await renderApp({
    items: [...items, buildItem('shirt', 'shirt')],
    outfits: [
      buildOutfit('first', ['sweater', 'jeans', 'boots']),
      buildOutfit('second', ['shirt', 'jeans', 'boots']),
    ],
  });
  await openTab('Closet');
  await pressControl('black jeans');

  await pressControl('Delete');
  expect(screen.getByText(/removed from 2 outfits/)).toBeOnTheScreen();
  await pressControl('Delete');

  const { outfits } = app.data.getState();
  expect(outfits.get('first').itemIds).toEqual(['sweater', 'boots']);
  expect(outfits.get('second').itemIds).toEqual(['shirt', 'boots']);
});
