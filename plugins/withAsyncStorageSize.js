const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises Android's AsyncStorage limit. The default is 6 MB, and 500 maximum-length records
 * take 15 MB.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ megabytes: number }>}
 */
const withAsyncStorageSize = (config, { megabytes }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return modConfig;
  });

module.exports = withAsyncStorageSize;
