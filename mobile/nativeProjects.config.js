const {
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
} = require('expo/config-plugins');

// The video compressor brings a library that says allowBackup="true", which would stop the build.
const overruleBackup = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest.application[0].$['tools:replace'] = 'android:allowBackup';
    return mod;
  });

// Every notification is raised locally, so the app needs no push capability.
const dropPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

// expo-task-manager adds `fetch`, but expo-background-task runs as `processing`.
const dropFetchMode = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['processing'];
    return mod;
  });

/** A config plugin that corrects the libraries' own. They run last to first, so it is listed first. */
module.exports = (config) => overruleBackup(dropPush(dropFetchMode(config)));
