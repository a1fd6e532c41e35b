import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const SIGNING = `signingConfigs {
        if (project.hasProperty('HAILCARD_KEYSTORE')) {
            release {
                storeFile file(project.property('HAILCARD_KEYSTORE'))
                storePassword project.property('HAILCARD_KEYSTORE_PASSWORD')
                keyAlias project.property('HAILCARD_KEY_ALIAS')
                keyPassword project.property('HAILCARD_KEY_PASSWORD')
            }
        }
    }
    buildTypes {
        release {
            // Unsigned when no key is given. See docs/phones.md.
            signingConfig = signingConfigs.findByName('release')`;

/**
 * Expo's template signs releases with a debug key that everyone has. This takes
 * the key from Gradle properties, and leaves debug builds to the SDK's own.
 */
const withReleaseSigning: ConfigPlugin = config =>
  withAppBuildGradle(config, gradle => {
    gradle.modResults.contents = gradle.modResults.contents.replace(
      /signingConfigs \{.*signingConfig signingConfigs\.debug/s,
      SIGNING,
    );
    return gradle;
  });

export default withReleaseSigning;
