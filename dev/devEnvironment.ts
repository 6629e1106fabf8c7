import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WardrobeApi } from '../src/api/wardrobeApi';
import type { DeviceServices } from '../src/services/services';
import { createHttpWeatherService } from '../src/services/weatherService';
import { createAppContext, type AppContext } from '../src/stores/appContext';
import { createFakeBillingService, type FakeBillingService } from './fakes/fakeBillingService';
import { createFakeWardrobeApi, type FakeApiBehavior } from './fakes/fakeWardrobeApi';
import { createFakeWeatherService, type FakeWeatherService } from './fakes/fakeWeatherService';

const DEV_SERVER_PORT = 8000;

interface DevControls {
  clockOffsetMs: number;
  isOffline: boolean;
  serverMode: 'real' | FakeApiBehavior;
}

export interface DevEnvironment {
  app: AppContext;
  controls: StoreApi<DevControls>;
  billing: FakeBillingService;
  weather: FakeWeatherService;
}

export function getDevServerUrl(hostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}

/** Combines the device's services with the real server, fake billing and weather, and the developer menu's controls. */
export function createDevEnvironment(deviceServices: DeviceServices, realApi: WardrobeApi): DevEnvironment {
  const controls = createStore<DevControls>(() => ({
    clockOffsetMs: 0,
    isOffline: false,
    serverMode: 'real',
  }));
  const getNow = (): Date => new Date(Date.now() + controls.getState().clockOffsetMs);
  const billing = createFakeBillingService(getNow);
  const weather = createFakeWeatherService(getNow);
  const weatherUrl = process.env.EXPO_PUBLIC_WEATHER_URL;
  const failingApi = createFakeWardrobeApi();

  const selectApi = (): WardrobeApi => {
    const { isOffline, serverMode } = controls.getState();
    const behavior = isOffline ? 'timeout' : serverMode;
    if (behavior === 'real') return realApi;
    failingApi.behavior = behavior;
    return failingApi;
  };

  const app = createAppContext({
    ...deviceServices,
    api: {
      analyzePhoto: (...parameters) => selectApi().analyzePhoto(...parameters),
      suggestOutfit: (...parameters) => selectApi().suggestOutfit(...parameters),
    },
    billing,
    weather: weatherUrl ? createHttpWeatherService(weatherUrl) : weather,
    getNow,
  });

  controls.subscribe(({ isOffline }, previous) => {
    if (isOffline === previous.isOffline) return;
    weather.isUnreachable = isOffline;
    billing.isUnreachable = isOffline;
    app.session.setState({ isOnline: !isOffline });
  });
  // The fake store keeps nothing, so a test purchase survives a restart through the app's cached copy.
  app.data.subscribe(({ entitlement }, previous) => {
    if (entitlement && !previous.entitlement) billing.entitlement = entitlement;
  });
  return { app, controls, billing, weather };
}
