const { withAppDelegate, withInfoPlist, withPlugins } = require('expo/config-plugins');
const replaceInTemplate = require('./replaceInTemplate');

const PROVIDER = 'ExpoReactNativeFactoryProvider';

function declareScene(mod) {
  mod.modResults.UIApplicationSceneManifest = {
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        {
          UISceneConfigurationName: 'Default Configuration',
          UISceneDelegateClassName: 'EXExpoAppSceneDelegate',
        },
      ],
    },
  };
  return mod;
}

// Expo's scene delegate makes the window and starts React Native, so the app delegate must not.
function leaveStartToScene(mod) {
  const { contents } = mod.modResults;
  if (contents.includes(PROVIDER)) return mod;
  mod.modResults.contents = replaceInTemplate(
    replaceInTemplate(contents, /class AppDelegate: ExpoAppDelegate/, `$&, ${PROVIDER}`),
    /#if os\(iOS\)[^#]*startReactNative[^#]*#endif\n+/,
    '',
  );
  return mod;
}

/** Built with the iOS 27 SDK, an app without scenes crashes at launch. Expo SDK 58 has them built in. */
module.exports = (config) =>
  withPlugins(config, [
    [withInfoPlist, declareScene],
    [withAppDelegate, leaveStartToScene],
  ]);
