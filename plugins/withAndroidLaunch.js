const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidStyles, withDangerousMod } = require('expo/config-plugins');

const DRAWABLE = `<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/colorPrimary"/>
  <item>
    <bitmap android:gravity="center" android:src="@drawable/splashscreen_logo"/>
  </item>
</layer-list>
`;

// The app's own theme shows the same picture, so nothing white appears before the first frame.
const STYLES = [
  ['AppTheme', 'android:windowBackground', '@drawable/launch'],
  ['Theme.App.SplashScreen', 'android:windowBackground', '@drawable/launch'],
  ['Theme.App.SplashScreen', 'android:windowSplashScreenBackground', '@color/colorPrimary', '31'],
  [
    'Theme.App.SplashScreen',
    'android:windowSplashScreenAnimatedIcon',
    '@drawable/splashscreen_logo',
    '31',
  ],
];

function setStyles(mod) {
  for (const [theme, name, value, targetApi] of STYLES) {
    AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: { name: theme },
      name,
      value,
      targetApi,
    });
  }
  return mod;
}

function writePictures(mod) {
  const { projectRoot, platformProjectRoot } = mod.modRequest;
  const resources = path.join(platformProjectRoot, 'app/src/main/res');
  for (const folder of fs.readdirSync(resources)) {
    fs.rmSync(path.join(resources, folder, 'splashscreen_logo.png'), { force: true });
  }
  fs.copyFileSync(
    path.join(projectRoot, 'assets/images/launch.png'),
    path.join(resources, 'drawable-xxhdpi/splashscreen_logo.png'),
  );
  fs.writeFileSync(path.join(resources, 'drawable/launch.xml'), DRAWABLE);
  return mod;
}

/** Launches with our mark on the app's primary colour, in place of Expo's logo on white. */
module.exports = (config) =>
  withDangerousMod(withAndroidStyles(config, setStyles), ['android', writePictures]);
