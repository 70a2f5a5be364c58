const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Sentry's Android SDK sends ANR reports without calling `beforeSend`, and no JavaScript option
// disables them, so this adds `io.sentry.anr.enable=false` to the configuration in app.json.
module.exports = ({ config }) =>
  withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults),
      'io.sentry.anr.enable',
      'false',
    );
    return manifestConfig;
  });
