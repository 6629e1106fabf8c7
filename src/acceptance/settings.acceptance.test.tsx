import { fireEvent, screen } from '@testing-library/react-native';

import { flushPromises, pressControl, renderApp } from '../../dev/testing/renderApp';

async function toggleDarkMode(isOn) {
  fireEvent(screen.getByRole('switch', { name: 'Dark mode' }), 'valueChange', isOn);
  await flushPromises();
}

it('check 10: dark mode opens the Paywall for a free user, and works after a purchase', async () => {
  const setNativeColorScheme = jest.fn();
  const app = await renderApp({
    configureServices: (services) => Object.assign(services, { setNativeColorScheme }),
  });
  await pressControl('Settings');

  await toggleDarkMode(true);
  expect(await screen.findByRole('button', { name: 'Purchase' })).toBeOnTheScreen();
  expect(app.data.getState().settings.darkMode).toBe(false);

  await pressControl('Purchase');
  expect(await screen.findByRole('switch', { name: 'Dark mode', checked: true })).toBeOnTheScreen();
  expect(setNativeColorScheme).toHaveBeenLastCalledWith('dark');

  await toggleDarkMode(false);
  expect(screen.getByRole('switch', { name: 'Dark mode' })).not.toBeChecked();
  expect(setNativeColorScheme).toHaveBeenLastCalledWith('light');
});
