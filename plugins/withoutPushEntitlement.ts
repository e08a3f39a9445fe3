import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Removes the APNs entitlement that expo-notifications adds. Every notification of the app is local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPushEntitlement;
