import type { ConfigPlugin } from 'expo/config-plugins';

const REQUIRED_VARIABLES = ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_WEATHER_URL'];

type Environment = Record<string, string | undefined>;

/** `expo export` and release bundling set NODE_ENV; an EAS worker sets the profile before it prebuilds. */
function isReleaseBuild({ NODE_ENV, EAS_BUILD_PROFILE = 'development' }: Environment): boolean {
  return NODE_ENV === 'production' || EAS_BUILD_PROFILE !== 'development';
}

export function assertServerUrls(environment: Environment): void {
  if (!isReleaseBuild(environment)) return;
  const invalidNames = REQUIRED_VARIABLES.filter((name) => !/^https:\/\/\S+$/.test(environment[name] ?? ''));
  if (invalidNames.length > 0) {
    throw new Error(
      `A production build requires an https URL in ${invalidNames.join(' and ')}. ` +
        'See docs/building-for-a-phone.md.',
    );
  }
}

/** The URLs are inlined into the bundle and have no default, and a release build blocks cleartext HTTP. */
const withRequiredServerUrls: ConfigPlugin = (config) => {
  assertServerUrls(process.env);
  return config;
};

export default withRequiredServerUrls;
