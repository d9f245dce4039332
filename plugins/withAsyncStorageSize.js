const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Sets AsyncStorage's size limit on Android. The default, 6 MB, is less than ten years of history.
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeMb: number }>}
 */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return gradleConfig;
  });
};
