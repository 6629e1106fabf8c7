import { fireEvent, screen } from '@testing-library/react-native';

import { flushPromises, pressControl, renderApp } from '../../dev/testing/renderApp';

async function toggleDarkMode(isOn) {
  // The testing library's role query does not find Android's switch.
  fireEvent(screen.getByLabelText('Dark mode'), 'valueChange', isOn);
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
  expect(screen.queryByRole('button', { name: 'Purchase' })).toBeNull();
  expect(app.data.getState().settings.darkMode).toBe(true);
  expect(setNativeColorScheme).toHaveBeenLastCalledWith('dark');

  await toggleDarkMode(false);
  expect(app.data.getState().settings.darkMode).toBe(false);
  expect(setNativeColorScheme).toHaveBeenLastCalledWith('light');
});
