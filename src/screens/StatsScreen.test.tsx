import { screen } from '@testing-library/react-native';

import { buildItem } from '../../dev/testing/records';
import { openTab, renderApp } from '../../dev/testing/renderApp';

async function openFreeStatistics() {
  await renderApp({ items: [buildItem('shirt', 'shirt', { price: 20 })] });
  await openTab('Stats');
}

it('shows the category counts to a free user', async () => {
  await openFreeStatistics();
  expect(screen.getByLabelText('Tops: 1')).toBeOnTheScreen();
});

it('hides the blurred sections from screen readers', async () => {
  await openFreeStatistics();
  expect(screen.queryByText('Your colours')).toBeNull();
  expect(screen.getByText('Your colours', { includeHiddenElements: true })).toBeOnTheScreen();
});
