import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildItem, buildOutfit, buildSnapshot, TEST_TODAY } from '../../dev/testing/records';
import { flushPromises, openTab, pressControl, relaunchApp, renderApp } from '../../dev/testing/renderApp';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///cache/outfit.png' }));

const ITEMS = [buildItem('sweater', 'sweater'), buildItem('jeans', 'jeans'), buildItem('boots', 'boots')];
const SECOND_SWEATER = buildItem('white-sweater', 'sweater', { colors: ['#FFFFFF'], warmth: 3 });
const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
const getTopName = () => screen.getByRole('button', { name: /sweater$/ }).props.accessibilityLabel;

describe('weather', () => {
  it('shows the cached weather and outfit, without past hours, while the requests are pending', async () => {
    const app = await renderApp({ items: ITEMS });
    await findButton('black sweater');
    app.services.weather.getForecast = () => new Promise(() => undefined);
    app.services.api.suggestOutfit = () => new Promise(() => undefined);
    app.services.setNow(new Date(2027, 0, 12, 11, 30));

    await relaunchApp(app);

    expect(screen.getByText('Updated 08:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'black sweater' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^10:00/)).toBeNull();
    expect(screen.getByLabelText(/^12:00/)).toBeOnTheScreen();
  });

  it('shows the fetch time and an outfit when offline', async () => {
    await renderApp({
      items: ITEMS,
      weatherSnapshot: buildSnapshot(),
      configureServices: ({ connectivity }) => connectivity.setOnline(false),
    });

    expect(screen.getByText('Offline · Updated 08:00')).toBeOnTheScreen();
    expect(await findButton('black sweater')).toBeOnTheScreen();
  });

  it('states that the season decides without a snapshot, and recovers on a retry', async () => {
    const app = await renderApp({
      items: ITEMS,
      configureServices: ({ weather }) => (weather.isUnreachable = true),
    });
    expect(screen.getByRole('alert', { name: /go by the season/ })).toBeOnTheScreen();

    app.services.weather.isUnreachable = false;
    await pressControl('Retry');

    expect(screen.getByText('Rain · feels like 6°')).toBeOnTheScreen();
  });

  it("states that the forecast is the previous city's when the new one cannot be fetched", async () => {
    await renderApp({
      weatherSnapshot: buildSnapshot(),
      settings: { manualCity: { name: 'Oslo', lat: 59.91, lon: 10.75 } },
      configureServices: ({ weather }) => (weather.isUnreachable = true),
    });

    expect(screen.getByRole('alert', { name: /still the forecast for London/ })).toBeOnTheScreen();
  });

  it('fetches a new forecast on pull to refresh', async () => {
    const app = await renderApp();
    app.services.weather.scenario = 'hot';

    await act(async () => screen.getByTestId('today-scroll-view').props.refreshControl.props.onRefresh());
    await flushPromises();

    expect(screen.getByText('Sunny · feels like 32°')).toBeOnTheScreen();
  });

  it('asks for a city and links to the system settings when location is blocked', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderApp({ configureServices: ({ location }) => (location.permission = 'blocked') });

    await pressControl('Open settings');

    expect(screen.getByText('Which city are you in?')).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalled();
  });
});

describe('outfit', () => {
  it('records a wear, and removes it on Undo', async () => {
    const app = await renderApp({ items: ITEMS });

    await pressControl('Wear today');
    expect(app.data.getState().wearRecords.has(TEST_TODAY)).toBe(true);

    await pressControl('Undo');
    expect(app.data.getState().wearRecords.has(TEST_TODAY)).toBe(false);
  });

  it('shares an unsaved outfit as an image', async () => {
    const app = await renderApp({ items: ITEMS });
    await pressControl('Share outfit');
    await pressControl('Share as image');
    expect(app.services.sharedUris).toEqual(['file:///cache/outfit.png']);
  });

  it('returns to an earlier outfit without using a suggestion', async () => {
    await renderApp({ items: [...ITEMS, SECOND_SWEATER] });
    const firstTopName = getTopName();
    await pressControl('Regenerate, 3 left');
    expect(getTopName()).not.toBe(firstTopName);

    await pressControl('Previous outfit');

    expect(getTopName()).toBe(firstTopName);
    expect(await findButton('Regenerate, 2 left')).toBeOnTheScreen();
  });

  it('swaps an item without using a suggestion', async () => {
    await renderApp({ items: [...ITEMS, buildItem('shorts', 'shorts')] });

    await pressControl('black jeans');
    await pressControl(/^Swap/);
    await pressControl('black shorts');

    expect(screen.queryByRole('button', { name: 'black jeans' })).toBeNull();
    expect(await findButton('black shorts')).toBeOnTheScreen();
    expect(await findButton('Regenerate, 3 left')).toBeOnTheScreen();
  });

  it('reports that no other outfit exists around a kept item', async () => {
    await renderApp({ items: [...ITEMS, SECOND_SWEATER] });
    await pressControl(/sweater$/);
    await pressControl(/^Keep/);

    await pressControl('Regenerate, 3 left');

    expect(screen.getByText(/seen every outfit/)).toBeOnTheScreen();
  });

  it('continues the interrupted Regenerate after a purchase', async () => {
    await renderApp({ items: [...ITEMS, SECOND_SWEATER], usage: { date: TEST_TODAY, suggestionsUsed: 3 } });
    await pressControl('Regenerate, 0 left');

    await pressControl(/^Purchase/);

    expect(await screen.findByLabelText('Outfit 2 of 2')).toBeOnTheScreen();
  });

  it('builds an outfit around the item in styledItemId', async () => {
    await renderApp({ items: [...ITEMS, buildItem('shorts', 'shorts')] });
    await openTab('Closet');
    await pressControl('black shorts');

    await pressControl('Style this');

    expect(await screen.findByLabelText('Keeping the black shorts')).toBeOnTheScreen();
    expect(await findButton('Regenerate, 2 left')).toBeOnTheScreen();
  });

  it('shows a planned outfit with a warning when the weather does not suit it', async () => {
    await renderApp({
      items: ITEMS,
      outfits: [buildOutfit('plan', ['sweater', 'jeans', 'boots'], { name: 'Gallery day' })],
      plannedOutfits: [{ date: TEST_TODAY, outfitId: 'plan' }],
      configureServices: ({ weather }) => (weather.scenario = 'hot'),
    });

    expect(await screen.findByText('Gallery day')).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: /too warm/ })).toBeOnTheScreen();
  });
});

describe('incomplete closet', () => {
  it('counts the missing slots', async () => {
    await renderApp({ items: [ITEMS[0]] });

    expect(screen.getByText('Two more to go')).toBeOnTheScreen();
    expect(screen.getByLabelText('Top: black sweater')).toBeOnTheScreen();
  });

  it('shows an outfit once the laundry is marked clean', async () => {
    await renderApp({ items: ITEMS.map((item) => ({ ...item, isInLaundry: true })) });

    await pressControl('Mark all clean');

    expect(await findButton('Regenerate, 3 left')).toBeOnTheScreen();
  });

  it('names what an occasion lacks, and builds the outfit from the picked item', async () => {
    await renderApp({ items: [buildItem('dress', 'dress'), buildItem('boots', 'boots')] });
    await pressControl('Party', 'radio');
    expect(screen.getByText('You still need shoes.')).toBeOnTheScreen();

    await pressControl('Choose from my closet');
    await pressControl('black boots', 'checkbox');
    await pressControl('Use 1 item');

    expect(await findButton('black boots')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Party' })).toBeChecked();
  });
});
