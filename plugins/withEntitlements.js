// List this before expo-notifications: the plugin that is listed first edits the entitlements last.
const { withEntitlementsPlist } = require('expo/config-plugins');

const TIME_SENSITIVE = 'com.apple.developer.usernotifications.time-sensitive';

/** A free Apple account cannot sign the entitlement that `timeSensitive` adds. */
module.exports = (config, { timeSensitive }) =>
  withEntitlementsPlist(config, (mod) => {
    // expo-notifications adds the push entitlement, which local notifications do not need.
    delete mod.modResults['aps-environment'];
    if (timeSensitive) mod.modResults[TIME_SENSITIVE] = true;
    else delete mod.modResults[TIME_SENSITIVE];
    return mod;
  });
