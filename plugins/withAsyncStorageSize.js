const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// Android's default of 6 MB holds about 500 full-length notes with their merge bases. This is a
// limit, not an allocation.
const MAX_DATABASE_MEGABYTES = 256;

/** A config plugin that raises the size limit of AsyncStorage's database on Android. */
module.exports = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(MAX_DATABASE_MEGABYTES),
    );
    return gradleConfig;
  });
