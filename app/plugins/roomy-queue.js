const { AndroidConfig } = require('expo/config-plugins');

// The queue is in AsyncStorage, which Android caps at 6 MB unless the build says otherwise.
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '512' }],
  'withRoomyQueue',
);
