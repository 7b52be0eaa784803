// Fails unless each phone bundle was built from the real entry, with nothing of dev/ or test/ in it.
const assert = require('node:assert');
const fs = require('node:fs');

const read = (file) => JSON.parse(fs.readFileSync(`dist/phones/${file}`, 'utf8'));
const DEVELOPMENT_ONLY = /^\/(dev|test|bench|tools|node_modules\/(idb-keyval|react-native-web))\//;

for (const platform of ['ios', 'android']) {
  const { bundle } = read('metadata.json').fileMetadata[platform];
  const { sources } = read(`${bundle}.map`);
  assert(
    sources.includes('/src/device/files.js'),
    `The ${platform} bundle lacks the real adapters`,
  );
  assert.deepStrictEqual(
    sources.filter((source) => DEVELOPMENT_ONLY.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none of them for development`);
}
