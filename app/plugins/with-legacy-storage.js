const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Android 10 has no all-files access, and shows other apps' PDFs only to an app that sets this. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:requestLegacyExternalStorage'] = 'true';
    return mod;
  });
