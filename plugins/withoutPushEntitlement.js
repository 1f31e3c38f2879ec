// expo-notifications claims Apple's push entitlement by being installed, though local alarms need none. List this
// before it: the plugin that is listed first edits the entitlements last.
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
