// Cuts the bundled fonts down to what the app draws, because they load before the first screen.
// To add an icon, put its Material Design Icons name in assets/fonts/icons.json and run this.
const fs = require('node:fs');
const subsetFont = require('subset-font');

const WEIGHTS = { Regular: 400, SemiBold: 600, Bold: 700 };

// Latin with its accents, Vietnamese, punctuation and currencies. Phones draw the rest in their own font.
const RANGES = [
  [0x20, 0x17f],
  [0x1a0, 0x1b0],
  [0x218, 0x21b],
  [0x300, 0x328],
  [0x1ea0, 0x1ef9],
  [0x2010, 0x2026],
  [0x20a0, 0x20bf],
];

const fromPackage = (file) => fs.readFileSync(require.resolve(file));

async function cut(name, source, codePoints) {
  const font = await subsetFont(fromPackage(source), String.fromCodePoint(...codePoints), {
    noLayoutClosure: true,
  });
  fs.writeFileSync(`assets/fonts/${name}.ttf`, font);
}

async function makeFonts() {
  const letters = RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
  for (const [name, weight] of Object.entries(WEIGHTS)) {
    await cut(
      `Inter-${name}`,
      `@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
      letters,
    );
  }

  const catalogue = fromPackage('@mdi/font/scss/_variables.scss').toString();
  const known = new Map(
    [...catalogue.matchAll(/"([\w-]+)": (F\w+)/g)].map(([, name, hex]) => [
      name,
      parseInt(hex, 16),
    ]),
  );
  const icons = {};
  for (const name of Object.keys(require('../assets/fonts/icons.json')).sort()) {
    if (!known.has(name)) throw new Error(`There is no icon called "${name}"`);
    icons[name] = known.get(name);
  }
  fs.writeFileSync('assets/fonts/icons.json', `${JSON.stringify(icons, null, 2)}\n`);
  await cut('Icons', '@mdi/font/fonts/materialdesignicons-webfont.ttf', Object.values(icons));
}

makeFonts();
