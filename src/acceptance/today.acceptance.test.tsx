import { screen } from '@testing-library/react-native';

import { buildItem, TEST_TODAY } from '../../dev/testing/records';
import { pressControl, relaunchApp, renderApp } from '../../dev/testing/renderApp';
import type { TestApp } from '../../dev/testing/testApp';
import { getToday } from '../stores/clockActions';

const BASIC_ITEMS = [
  buildItem('sweater', 'sweater'),
  buildItem('jeans', 'jeans'),
  buildItem('boots', 'boots'),
];
const PURCHASE_BUTTON = { name: /^Purchase/ };

function getTodayItemIds(app: TestApp): string[] {
  const { dailySuggestions, outfits } = app.data.getState();
  return [...outfits.get(dailySuggestions.get(getToday(app)).outfitId).itemIds].sort();
}

it('check 1: an empty closet shows the weather, the hourly strip and the empty-closet message', async () => {
  await renderApp({ settings: { hasCompletedOnboarding: false } });
  await pressControl('Get started');
  await pressControl('Allow');
  await pressControl('Not now');

  expect(await screen.findByText('Rain · feels like 6°')).toBeOnTheScreen();
  expect(screen.getAllByRole('listitem')).toHaveLength(12);
  expect(screen.getByText('Add at least one top, one bottom and shoes to get suggestions')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Regenerate/ })).toBeNull();
});

it('check 4: Regenerate opens the Paywall after 3 suggestions, and works again the next day', async () => {
  const app = await renderApp({
    items: [...BASIC_ITEMS, buildItem('second-sweater', 'sweater'), buildItem('second-jeans', 'jeans')],
    usage: { date: TEST_TODAY, suggestionsUsed: 3 },
  });

  await pressControl('Regenerate, 0 left');
  expect(await screen.findByRole('button', PURCHASE_BUTTON)).toBeOnTheScreen();

  app.services.setNow(new Date(2027, 0, 13, 8, 0));
  const relaunchedApp = await relaunchApp(app);
  const dailyItemIds = getTodayItemIds(relaunchedApp);
  await pressControl('Regenerate, 3 left');

  expect(await screen.findByRole('button', { name: 'Regenerate, 2 left' })).toBeOnTheScreen();
  expect(getTodayItemIds(relaunchedApp)).not.toEqual(dailyItemIds);
  expect(screen.queryByRole('button', PURCHASE_BUTTON)).toBeNull();
});

it('check 5: at feels-like 8 °C the banner shows and the outfit includes the jacket', async () => {
  await renderApp({
    items: [...BASIC_ITEMS, buildItem('jacket', 'jacket')],
    configureServices: ({ weather }) => (weather.scenario = 'cold'),
  });

  expect(await screen.findByText('Cloudy · feels like 8°')).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: /Take a coat/ })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'black jacket' })).toBeOnTheScreen();
});

it('check 6: Party suggests only items with formality 4 or more', async () => {
  const app = await renderApp({
    items: [
      ...BASIC_ITEMS,
      buildItem('jacket', 'jacket'),
      buildItem('formal-shirt', 'shirt', { formality: 5 }),
      buildItem('formal-shoes', 'dress shoes'),
      buildItem('formal-trousers', 'trousers'),
    ],
  });

  await pressControl('Party', 'radio');

  expect(await screen.findByRole('button', { name: 'black shirt' })).toBeOnTheScreen();
  expect(getTodayItemIds(app)).toEqual(['formal-shirt', 'formal-shoes', 'formal-trousers']);
  expect(screen.getByRole('alert', { name: /Take your black jacket/ })).toBeOnTheScreen();
});
