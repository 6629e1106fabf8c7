import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** AsyncStorage's default of 6 MB on Android is too small for a large closet with years of wear records. */
const withAsyncStorageSize: ConfigPlugin<{ sizeInMegabytes: number }> = (config, { sizeInMegabytes }) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
