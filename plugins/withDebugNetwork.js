const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

/** Gives debug builds, and only those, the permission that they need to reach Metro. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const buildType of ['debug', 'debugOptimized']) {
        const file = path.join(
          mod.modRequest.platformProjectRoot,
          'app/src',
          buildType,
          'AndroidManifest.xml',
        );
        const xml = await readAndroidManifestAsync(file);
        xml.manifest['uses-permission'] = [
          { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' } },
        ];
        await writeAndroidManifestAsync(file, xml);
      }
      return mod;
    },
  ]);
