import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { FakeTimePicker } from '../fakes/FakeTimePicker';
import { createTestApp, restartTestApp, type TestApp, type TestAppOptions } from './testApp';

/** Lets pending promises, such as writes to the fake storage, finish and render. */
export function flushPromises(): Promise<void> {
  return act(() => new Promise<void>((resolve) => setImmediate(resolve)));
}

/** The tab navigator updates its state on a 32 ms timer after each tab change. */
export function waitForTabTransition(): Promise<void> {
  return act(() => new Promise<void>((resolve) => setTimeout(resolve, 40)));
}

async function mountApp(app: TestApp): Promise<TestApp> {
  app.services.TimePicker = FakeTimePicker;
  render(<App app={app} />);
  await flushPromises();
  await waitForTabTransition();
  return app;
}

/** Renders the whole app on fakes. Query it through the testing library's `screen`. */
export async function renderApp(options: TestAppOptions = {}): Promise<TestApp> {
  return mountApp(await createTestApp(options));
}

/** Unmounts the app and starts it again from what it stored. */
export async function relaunchApp({ services }: TestApp): Promise<TestApp> {
  screen.unmount();
  return mountApp(await restartTestApp(services));
}

/** Presses the control with this accessible name and waits for the result to render. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export async function openTab(name: 'Today' | 'Closet' | 'Outfits' | 'Stats'): Promise<void> {
  await pressControl(name, 'tab');
  await waitForTabTransition();
}
