import { fireEvent, screen } from '@testing-library/react-native';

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

describe('the rankings after the first', () => {
  async function layOutStatistics(contentHeight) {
    await renderApp({ items: [buildItem('shirt', 'shirt')], isPremium: true });
    await openTab('Stats');
    const scrollView = screen.getByTestId('statistics');
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 700 } } });
    fireEvent(scrollView, 'contentSizeChange', 390, contentHeight);
    return scrollView;
  }

  it('do not render below a full viewport', async () => {
    await layOutStatistics(800);
    expect(screen.queryByText('Most worn')).toBeNull();
  });

  it('render while the viewport has free space', async () => {
    await layOutStatistics(600);
    expect(screen.getByText('Most worn')).toBeOnTheScreen();
  });

  it('render once the user scrolls', async () => {
    fireEvent.scroll(await layOutStatistics(800), { nativeEvent: { contentOffset: { y: 1 } } });
    expect(screen.getByText('Cost per wear')).toBeOnTheScreen();
  });
});
