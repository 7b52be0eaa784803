import { ascending } from './order';

/** `backup-20270101-0005.json` for 00:05 on 1 January 2027. */
export const stampedName = (prefix, { day, time }) =>
  `${prefix}-${day.replaceAll('-', '')}-${time.replace(':', '')}.json`;

/** `name`, or the first of `…-2.json`, `…-3.json` that is not taken. */
export function freeName(name, takenNames) {
  let candidate = name;
  for (let copy = 2; takenNames.includes(candidate); copy += 1) {
    candidate = name.replace(/(\.json)?$/, `-${copy}$1`);
  }
  return candidate;
}

function ageKey(name) {
  const [, stamp = '', copy = '1'] = /(\d{8}-\d{4})(?:-(\d+))?/.exec(name) ?? [];
  return stamp + copy.padStart(6, '0');
}

export const byStampNewestFirst = (a, b) =>
  ascending(ageKey(b.name), ageKey(a.name)) || ascending(a.name, b.name);
