import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Entitles the app to the container that it shares with the widget, and names it for WidgetStorage.swift. */
const withWidgetAppGroup: ConfigPlugin<{ appGroup: string }> = (config, { appGroup }) => {
  const entitledConfig = withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.security.application-groups'] = [appGroup];
    return modConfig;
  });
  return withInfoPlist(entitledConfig, (modConfig) => {
    modConfig.modResults.TogsAppGroup = appGroup;
    return modConfig;
  });
};

export default withWidgetAppGroup;
