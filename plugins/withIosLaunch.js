const fs = require('node:fs');
const path = require('node:path');
const {
  IOSConfig,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');
const replaceInTemplate = require('./replaceInTemplate');

const channelsOf = (hex) => hex.match(/\w\w/g).map((pair) => (parseInt(pair, 16) / 255).toFixed(4));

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
  const coloured = replaceInTemplate(
    fs.readFileSync(file, 'utf8'),
    /<color key="backgroundColor"[^>]*>/,
    `<color key="backgroundColor" red="${red}" green="${green}" blue="${blue}" alpha="1" colorSpace="custom" customColorSpace="sRGB"/>`,
  );
  fs.writeFileSync(
    file,
    replaceInTemplate(
      coloured,
      /<image name=[^>]*>/,
      '<image name="SplashScreen" width="288" height="288"/>',
    ),
  );
  return mod;
}

// The root view is what shows between the launch screen and the first frame.
function colourRootView(mod) {
  const { contents } = mod.modResults;
  if (contents.includes('func customize')) return mod;
  const [red, green, blue] = channelsOf(mod.primaryColor);
  mod.modResults.contents = replaceInTemplate(
    contents,
    /\/\/ Extension point for config-plugins\n/,
    `$&
  override func customize(_ rootView: UIView) {
    super.customize(rootView)
    rootView.backgroundColor = UIColor(red: ${red}, green: ${green}, blue: ${blue}, alpha: 1)
  }
`,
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
