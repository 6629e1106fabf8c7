import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem } from '../../dev/testing/records';
import { openTab, pressControl, renderApp } from '../../dev/testing/renderApp';

const coat = buildItem('a', 'coat', { price: 120.5 });
const getItem = (app) => app.data.getState().items.get('a');

async function openEditor() {
  const app = await renderApp({ items: [coat] });
  await openTab('Closet');
  await pressControl('black coat');
  await pressControl(/^Edit/);
  return app;
}

it('saves a free-text type and keeps the other fields', async () => {
  const app = await openEditor();
  await pressControl('More types');
  fireEvent.changeText(screen.getByLabelText('Search, or type your own'), 'poncho');
  await pressControl('Use “poncho”');
  await pressControl('Save changes');
  expect(getItem(app)).toMatchObject({ type: 'poncho', category: 'outerwear', price: 120.5 });
  expect(screen.queryByText('Edit item')).toBeNull();
});

it('saves a second color', async () => {
  const app = await openEditor();
  await pressControl('Colours, Black');
  await pressControl('Cream', 'checkbox');
  await pressControl('Done');
  await pressControl('Save changes');
  expect(getItem(app).colors).toEqual(['#141414', '#EFE4C8']);
});

it('refuses to remove the last color', async () => {
  const app = await openEditor();
  await pressControl('Colours, Black');
  await pressControl('Black', 'checkbox');
  await pressControl('Done');
  await pressControl('Save changes');
  expect(getItem(app).colors).toEqual(coat.colors);
});

it('saves an edit of an item that was stored without a color', async () => {
  const app = await renderApp({ items: [{ ...coat, colors: [] }] });
  await openTab('Closet');
  await pressControl('coat');
  await pressControl(/^Edit/);
  fireEvent.changeText(screen.getByLabelText('Brand'), 'Acme');
  await pressControl('Save changes');
  expect(getItem(app).brand).toBe('Acme');
});

it('closes without a warning when a change was undone', async () => {
  await openEditor();
  await pressControl('Summer', 'checkbox');
  await pressControl('Summer', 'checkbox');
  await pressControl('Close');

  expect(screen.queryByText('Edit item')).toBeNull();
});

it('keeps the old photo when a replacement is discarded', async () => {
  const app = await openEditor();
  await pressControl('Replace photo');
  await pressControl('Choose photo');
  await pressControl('Close');
  await pressControl('Discard');

  expect(getItem(app)).toEqual(coat);
  expect(screen.queryByText('Edit item')).toBeNull();
});
