import { createRandom } from '../../dev/sample/random';
import { backupOf, everyKind } from './records';

const CLEAN = backupOf(everyKind());
const SLOT = 'value to replace';

// As JSON text, because some of these cannot be written from a JavaScript value.
const ODD_VALUES = [
  ...['null', 'true', '0', '-1', '1.5', '3', '9999', '1e308', '1e999', '[]', '[null]', '{}'],
  '{"toString":null}',
  '{"__proto__":{"polluted":true}}',
  '['.repeat(20_000) + ']'.repeat(20_000),
  ...[
    ...[
      '',
      ' ',
      '__proto__',
      'constructor',
      'Run 5k',
      'Run 5k/2',
      '<b>%s</b>',
      '\ud83c',
      'x'.repeat(9000),
    ],
    ...[
      'active',
      'completed',
      'archived',
      'goal_completed',
      'subgoal_completed',
      'streak_100',
      'health',
    ],
    ...[
      '2027-02-29',
      '2027-13-01',
      '0000-01-01',
      '1000-01-01',
      '9999-12-31',
      '2027-07-11',
      '٢٠٢٧-٠٧-١١',
    ],
    ...[
      '2027-02-30T00:00:00Z',
      '2027-07-11T25:00:00Z',
      '1900-01-01T00:00:00Z',
      '9999-12-31T23:59:59-12:00',
    ],
  ].map((text) => JSON.stringify(text)),
];

const placesIn = (holder) =>
  Object.entries(holder).flatMap(([key, value]) => [
    { holder, key },
    ...(value && typeof value === 'object' ? placesIn(value) : []),
  ]);

function mutateStructure(random) {
  const file = JSON.parse(CLEAN);
  for (let changes = 1 + random.below(2); changes > 0; changes -= 1) {
    const { holder, key } = random.pick(placesIn(file));
    if (random.chance(0.75)) holder[key] = SLOT;
    else if (!Array.isArray(holder)) delete holder[key];
    else if (random.chance(0.5)) holder.splice(key, 1);
    else holder.push(random.chance(0.5) ? holder[key] : { ...holder[key], id: 'copy' });
  }
  return JSON.stringify(file).replaceAll(JSON.stringify(SLOT), () => random.pick(ODD_VALUES));
}

function mutateText(random) {
  const at = random.below(CLEAN.length);
  const rest = random.chance(0.3)
    ? ''
    : String.fromCharCode(random.below(128)) + CLEAN.slice(at + 1);
  return CLEAN.slice(0, at) + rest;
}

/** The texts of `count` damaged backups, the same for the same `seed`. */
export function* damagedBackups(count, seed) {
  const random = createRandom(seed);
  for (let made = 0; made < count; made += 1)
    yield (random.chance(0.8) ? mutateStructure : mutateText)(random);
}
