import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-notifications adds the push entitlement, which local notifications do not need. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
