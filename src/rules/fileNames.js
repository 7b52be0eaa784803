import { addDays, isDay } from './days';
import { ascending } from './order';

export const BACKUP_PREFIX = 'backup';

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

const STAMPED_NAME = /^(\w+)-(\d{4})(\d\d)(\d\d)-(\d\d)(\d\d)(?:-(\d+))?/;

/** The `{ prefix, day, time, copy }` of a stamped name, or undefined for any other. */
export function readStamp(name) {
  const [, prefix, year, month, date, hour, minute, copy = '1'] = STAMPED_NAME.exec(name) ?? [];
  const day = `${year}-${month}-${date}`;
  return isDay(day) ? { prefix, day, time: `${hour}:${minute}`, copy } : undefined;
}

/** `files` come newest first. A day past tomorrow came from a wrong clock, and says nothing of age. */
export function newestBackupDay(files, today) {
  const tomorrow = addDays(today, 1);
  return files
    .map(({ name }) => readStamp(name))
    .find((stamp) => stamp?.prefix === BACKUP_PREFIX && stamp.day <= tomorrow)?.day;
}

function ageKey(name) {
  const stamp = readStamp(name);
  return stamp ? stamp.day + stamp.time + stamp.copy.padStart(6, '0') : '';
}

export const byStampNewestFirst = (a, b) =>
  ascending(ageKey(b.name), ageKey(a.name)) || ascending(a.name, b.name);
