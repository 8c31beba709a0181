// AsyncStorage holds 6 MB on Android unless told otherwise, which years of a pet's records would outgrow.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });
