import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

interface SceneManifest {
  UISceneConfigurations?: Record<string, Record<string, string>[]>;
}

// Mods run in reverse order: list this before expo-build-properties, which
// creates the manifest.
const withExternalDisplayScene: ConfigPlugin = config =>
  withInfoPlist(config, plistConfig => {
    const manifest = plistConfig.modResults.UIApplicationSceneManifest as
      SceneManifest | undefined;
    const configurations = manifest?.UISceneConfigurations;
    if (!configurations) {
      throw new Error('Info.plist has no UISceneConfigurations to extend.');
    }
    configurations.UIWindowSceneSessionRoleExternalDisplayNonInteractive = [
      { UISceneConfigurationName: 'External Display' },
    ];
    return plistConfig;
  });

export default withExternalDisplayScene;
