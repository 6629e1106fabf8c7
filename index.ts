import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createHttpWardrobeApi } from './src/api/wardrobeApi';
import { unavailableBillingService } from './src/services/billingService';
import { createPhoneServices } from './src/services/phoneServices';
import { reloadOnTimeZoneChange } from './src/services/timeZoneReload';
import { createHttpWeatherService } from './src/services/weatherService';
import { createAppContext } from './src/stores/appContext';
import { defineBackgroundRefresh } from './src/stores/backgroundRefresh';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const weatherUrl = process.env.EXPO_PUBLIC_WEATHER_URL;
if (!apiUrl || !weatherUrl)
  throw new Error('EXPO_PUBLIC_API_URL and EXPO_PUBLIC_WEATHER_URL must both be set');

const app = createAppContext({
  ...createPhoneServices(),
  api: createHttpWardrobeApi(apiUrl),
  weather: createHttpWeatherService(weatherUrl),
  billing: unavailableBillingService,
});

reloadOnTimeZoneChange();
defineBackgroundRefresh(app);
registerRootComponent(() => createElement(App, { app }));
