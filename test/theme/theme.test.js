import { readdirSync, readFileSync } from 'node:fs';
import icons from '../../assets/fonts/icons.json';
import { COLORS } from '../../src/theme/colors';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_ON = {
  ink: ['card', 'ground', 'primarySoft', 'successSoft'],
  muted: ['card', 'ground', 'primarySoft'],
  primary: ['card', 'ground', 'primarySoft'],
  success: ['card', 'successSoft'],
  warning: ['card', 'warningSoft'],
  danger: ['card'],
  onFill: ['primary', 'success', 'danger'],
  onHeader: ['header', 'brand'],
  onHeaderMuted: ['header'],
  onBand: ['band'],
};

test.each(Object.entries(COLORS))('%s text has a contrast of at least 4.5:1', (_, colors) => {
  const weakPairs = Object.entries(TEXT_ON).flatMap(([text, grounds]) =>
    grounds.flatMap((ground) => {
      const levels = [text, ground].map((role) => luminance(colors[role]) + 0.05);
      return Math.max(...levels) / Math.min(...levels) < 4.5 ? `${text} on ${ground}` : [];
    }),
  );
  expect(weakPairs).toEqual([]);
});

test('the icon font holds the icons that the app names, and no others', () => {
  const source = readdirSync('src', { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(`src/${file}`, 'utf8'))
    .join('');
  const named = [...source.matchAll(/(?:\bicon(?:=|: | = )|<Icon name=)['"]([\w-]+)/g)].map(
    ([, name]) => name,
  );
  expect(named.filter((name) => !icons[name])).toEqual([]);
  expect(Object.keys(icons).filter((name) => !new RegExp(`['"]${name}['"]`).test(source))).toEqual(
    [],
  );
});
