import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expo as settings } from '../../app.json';
import { COLORS } from '../../src/theme/colors';

const expo = (args, cwd) =>
  execFileSync(process.execPath, [path.resolve('tools/offlineExpo.js'), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
  });

describe('the introspected configuration', () => {
  let android;
  let ios;
  beforeAll(() => {
    ({ android, ios } = JSON.parse(
      expo(['config', '--type', 'introspect', '--json']),
    )._internal.modResults);
  });

  test('asks for no permission, and removes those that libraries add', () => {
    const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
    expect(permissions.filter((permission) => permission['tools:node'] !== 'remove')).toEqual([]);
    expect(permissions.map((permission) => permission['android:name'])).toContain(
      'android.permission.INTERNET',
    );
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      [],
    );
  });

  test('opts out of Android’s cloud backup', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('raises the database cap', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });
});

describe('the generated projects', () => {
  let copy;
  const read = (file) => fs.readFileSync(path.join(copy, file), 'latin1');

  beforeAll(() => {
    copy = fs.mkdtempSync(path.join(os.tmpdir(), 'yearkeep-'));
    for (const item of ['app.json', 'package.json', 'assets', 'plugins'])
      fs.cpSync(item, path.join(copy, item), { recursive: true });
    fs.symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'));
    expo(['prebuild', '--no-install'], copy);
  });
  afterAll(() => fs.rmSync(copy, { recursive: true }));

  test('Android has our name, icons and launch screen', () => {
    const resource = (file) => read(`android/app/src/main/res/${file}`);
    expect(resource('values/strings.xml')).toContain('>Yearkeep<');
    expect(resource('mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
    expect(
      resource('drawable-xxhdpi/splashscreen_logo.png') === read('assets/images/launch.png'),
    ).toBe(true);
    expect(
      resource('values/styles.xml').match(/windowBackground">@drawable\/launch/g),
    ).toHaveLength(2);
    expect(resource('values/colors.xml')).toContain(`"colorPrimary">${COLORS.light.brand}`);
    expect(read('android/app/build.gradle')).toContain(`versionName "${settings.version}"`);
  });

  test('an Android debug build may reach Metro', () => {
    expect(read('android/app/src/debug/AndroidManifest.xml')).toContain(
      'android.permission.INTERNET',
    );
  });

  test('iOS starts from a scene, as its current SDK demands', () => {
    expect(read('ios/Yearkeep/Info.plist')).toContain('EXExpoAppSceneDelegate');
    const delegate = read('ios/Yearkeep/AppDelegate.swift');
    expect(delegate).toContain(
      'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {',
    );
    expect(delegate).not.toContain('startReactNative');
  });

  test('iOS has our name, icon and launch screen', () => {
    const source = (file) => read(`ios/Yearkeep/${file}`);
    expect(source('Info.plist')).toContain('<string>Yearkeep</string>');
    expect(source('Images.xcassets/AppIcon.appiconset/Contents.json')).toContain('App-Icon-1024');
    expect(source('Images.xcassets/SplashScreen.imageset/Contents.json')).toContain('launch.png');
    expect(source('SplashScreen.storyboard')).toContain(
      'red="0.1765" green="0.3373" blue="0.6235"',
    );
    expect(source('AppDelegate.swift')).toContain(
      'UIColor(red: 0.1765, green: 0.3373, blue: 0.6235',
    );
  });
});
