const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The interface is English, so Android must not mirror it on a right-to-left phone. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] =
      'false';
    return mod;
  });
