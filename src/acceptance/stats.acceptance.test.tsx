import { screen } from '@testing-library/react-native';

import { buildItem } from '../../dev/testing/records';
import { openTab, renderApp } from '../../dev/testing/renderApp';

it('check 12: premium statistics show the color chart and the never-worn list', async () => {
  await renderApp({ items: [buildItem('sweater', 'sweater', { colors: ['#62653F'] })], isPremium: true });
  await openTab('Stats');

  expect(screen.getByTestId('color-chart')).toBeOnTheScreen();
  expect(screen.getByText('Green')).toBeOnTheScreen();
  expect(screen.getByText('Not worn in 60 days')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'olive sweater' })).not.toHaveLength(0);
});
