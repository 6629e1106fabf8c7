import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '../App';
import { createHttpWardrobeApi } from '../src/api/wardrobeApi';
import { createPhoneServices } from '../src/services/phoneServices';
import { reloadOnTimeZoneChange } from '../src/services/timeZoneReload';
import { defineBackgroundRefresh } from '../src/stores/backgroundRefresh';
import { createDevEnvironment, getDevServerUrl } from './devEnvironment';
import { DeveloperMenu } from './menu/DeveloperMenu';

export function startOnPhone(): void {
  // The server runs on the computer that serves this bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const environment = createDevEnvironment(
    createPhoneServices(),
    createHttpWardrobeApi(getDevServerUrl(hostname)),
  );

  reloadOnTimeZoneChange();
  defineBackgroundRefresh(environment.app);
  registerRootComponent(() => (
    <App app={environment.app}>
      <DeveloperMenu environment={environment} />
    </App>
  ));
}
