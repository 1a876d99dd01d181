const { withEntitlementsPlist } = require("expo/config-plugins");

/** expo-notifications adds the push entitlement. Local alerts do not need it, and a free Apple account cannot sign it. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
