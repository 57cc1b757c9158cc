const { withEntitlementsPlist } = require('expo/config-plugins');

// Reminders are scheduled on the phone. expo-notifications also asks for push, which only a paid Apple account may sign.
// Plugins edit a file from the last in the list to the first, so this one comes before it.
module.exports = (config) =>
  withEntitlementsPlist(config, (edited) => {
    delete edited.modResults['aps-environment'];
    return edited;
  });
