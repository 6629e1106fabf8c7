import { assertServerUrls } from './withRequiredServerUrls';

const URLS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_WEATHER_URL: 'https://weather.example.com',
};

it.each([{}, { NODE_ENV: 'development' }, { EAS_BUILD_PROFILE: 'development' }])(
  'accepts missing URLs in the development environment %j',
  (environment) => {
    expect(() => assertServerUrls(environment)).not.toThrow();
  },
);

it.each([{ NODE_ENV: 'production' }, { EAS_BUILD_PROFILE: 'preview' }, { EAS_BUILD_PROFILE: 'production' }])(
  'names the missing variable in the release environment %j',
  (environment) => {
    expect(() => assertServerUrls({ ...environment, ...URLS, EXPO_PUBLIC_WEATHER_URL: undefined })).toThrow(
      'URL in EXPO_PUBLIC_WEATHER_URL.',
    );
  },
);

it.each(['api.example.com', 'http://api.example.com'])('rejects the URL %s', (url) => {
  const environment = { NODE_ENV: 'production', ...URLS, EXPO_PUBLIC_API_URL: url };

  expect(() => assertServerUrls(environment)).toThrow('URL in EXPO_PUBLIC_API_URL.');
});

it('accepts a release with both URLs', () => {
  expect(() => assertServerUrls({ NODE_ENV: 'production', ...URLS })).not.toThrow();
});
