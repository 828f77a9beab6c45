const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Reminders are local, so the push entitlement that expo-notifications adds
 * goes. List this before that plugin: the one listed first has the last word.
 */
module.exports = config =>
  withEntitlementsPlist(config, entitled => {
    delete entitled.modResults['aps-environment'];
    return entitled;
  });
