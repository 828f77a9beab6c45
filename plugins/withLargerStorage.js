const { AndroidConfig } = require('expo/config-plugins');

/** AsyncStorage stops at 6 MB on Android, which years of notes would pass. */
module.exports =
  AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
    [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '64' }],
    'withLargerStorage',
  );
