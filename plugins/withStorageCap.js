const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage's Android database stops at 6 MB by default, which a diary outgrows. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '512',
    );
    return mod;
  });
