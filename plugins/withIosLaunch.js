const fs = require('node:fs');
const path = require('node:path');
const {
  IOSConfig,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const channelsOf = (hex) => hex.match(/\w\w/g).map((pair) => (parseInt(pair, 16) / 255).toFixed(4));

/** Fails the build when a new Expo template no longer has the text to replace. */
function replace(text, pattern, replacement) {
  if (!pattern.test(text)) throw new Error(`The iOS template has nothing that matches ${pattern}`);
  return text.replace(pattern, replacement);
}

function writeLaunchScreen(mod) {
  const { projectRoot } = mod.modRequest;
  const sources = IOSConfig.Paths.getSourceRoot(projectRoot);
  const imageSet = path.join(sources, 'Images.xcassets/SplashScreen.imageset');
  fs.mkdirSync(imageSet, { recursive: true });
  fs.copyFileSync(
    path.join(projectRoot, 'assets/images/launch.png'),
    path.join(imageSet, 'launch.png'),
  );
  fs.writeFileSync(
    path.join(imageSet, 'Contents.json'),
    JSON.stringify({
      images: [{ idiom: 'universal', filename: 'launch.png', scale: '3x' }],
      info: { author: 'expo', version: 1 },
    }),
  );

  const [red, green, blue] = channelsOf(mod.primaryColor);
  const file = path.join(sources, 'SplashScreen.storyboard');
  const coloured = replace(
    fs.readFileSync(file, 'utf8'),
    /<color key="backgroundColor"[^>]*>/,
    `<color key="backgroundColor" red="${red}" green="${green}" blue="${blue}" alpha="1" colorSpace="custom" customColorSpace="sRGB"/>`,
  );
  fs.writeFileSync(
    file,
    replace(
      coloured,
      /<image name=[^>]*>/,
      '<image name="SplashScreen" width="288" height="288"/>',
    ),
  );
  return mod;
}

// The root view is what shows between the launch screen and the first frame.
function colourRootView(mod) {
  const [red, green, blue] = channelsOf(mod.primaryColor);
  mod.modResults.contents = replace(
    mod.modResults.contents,
    /(factory\.startReactNative\([^)]*\))(\n.*backgroundColor.*)?/,
    `$1\n    window?.rootViewController?.view.backgroundColor = UIColor(red: ${red}, green: ${green}, blue: ${blue}, alpha: 1)`,
  );
  return mod;
}

function lightenStatusBar(mod) {
  mod.modResults.UIStatusBarStyle = 'UIStatusBarStyleLightContent';
  return mod;
}

/** Launches with our mark on the app's primary colour, with no white in between. */
module.exports = (config) =>
  withPlugins(config, [
    [withDangerousMod, ['ios', writeLaunchScreen]],
    [withAppDelegate, colourRootView],
    [withInfoPlist, lightenStatusBar],
  ]);
