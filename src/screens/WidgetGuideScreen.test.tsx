import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../dev/testing/renderApp';
import { SUMMARY_CLOSET } from '../../dev/testing/summaryData';

async function openWidgetGuide() {
  const app = await renderApp({ items: SUMMARY_CLOSET });
  await pressControl('Settings');
  await pressControl('Home screen widget');
  return app;
}

it('previews the published payload', async () => {
  const { conditions, outfitLabel, outfitThumbPaths } = (await openWidgetGuide()).services.widget.payload;

  const name = `Widget preview: 8°, ${conditions}, 6 items, ${outfitLabel}`;
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^widget-/).map(({ props }) => props.testID)).toEqual(
    outfitThumbPaths.map((path) => `widget-${path}`),
  );
});
