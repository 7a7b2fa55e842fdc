import { type ConfigPlugin, withAppDelegate, withInfoPlist } from 'expo/config-plugins';

const DECLARATION = 'class AppDelegate: ExpoAppDelegate';
const PROVIDER = `${DECLARATION}, ExpoReactNativeFactoryProvider`;
const WINDOW_START_UP = /#if os\(iOS\) \|\| os\(tvOS\)\n\s*window = UIWindow[\s\S]*?#endif\n\n/;

const withSceneManifest: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneConfigurationName: 'Default', UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    };
    return mod;
  });

/**
 * An app built with Xcode 27 does not launch without scenes, so Expo's scene delegate makes the window.
 * Expo SDK 58 does this by itself: delete this plugin when upgrading.
 */
const withSceneLifeCycle: ConfigPlugin = (config) =>
  withAppDelegate(withSceneManifest(config), (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(PROVIDER)) return mod;
    if (!WINDOW_START_UP.test(contents)) throw new Error('AppDelegate has changed. Update this plugin.');
    mod.modResults.contents = contents.replace(DECLARATION, PROVIDER).replace(WINDOW_START_UP, '');
    return mod;
  });

export default withSceneLifeCycle;
