import { DateTime } from 'luxon';

// A day is a 'yyyy-MM-dd' string and a month is 'yyyy-MM'. Both compare as strings. All arithmetic
// and display happens in UTC, so a day never shifts with the phone's zone or a clock change.

const DAY_MS = 86_400_000;
const DAY_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const FIXED = { zone: 'utc', locale: 'en-US' };

export const yearOf = (day) => Number(day.slice(0, 4));
export const monthOf = (day) => day.slice(0, 7);
export const monthNumberOf = (day) => Number(day.slice(5, 7));
export const isInDecember = (day) => monthNumberOf(day) === 12;
export const dayOfMonth = (day) => Number(day.slice(8));
export const firstDayOfYear = (year) => `${year}-01-01`;
export const lastDayOfYear = (year) => `${year}-12-31`;

const twoDigits = (number) => String(number).padStart(2, '0');
export const dayInMonth = (month, number) => `${month}-${twoDigits(number)}`;

const toDateTime = (day) =>
  DateTime.utc(yearOf(day), monthNumberOf(day), dayOfMonth(day), { ...FIXED });

// luxon is slow without a JIT, so it is asked once per month and never once per day.
const knownMonths = new Map();
function monthFacts(month) {
  let facts = knownMonths.get(month);
  if (!facts) {
    const first = toDateTime(dayInMonth(month, 1));
    facts = { firstDayNumber: first.toMillis() / DAY_MS, length: first.daysInMonth };
    knownMonths.set(month, facts);
  }
  return facts;
}

export const isDay = (value) =>
  typeof value === 'string' &&
  DAY_PATTERN.test(value) &&
  dayOfMonth(value) <= monthFacts(monthOf(value)).length;

/** Days since 1 January 1970. */
const dayNumber = (day) => monthFacts(monthOf(day)).firstDayNumber + dayOfMonth(day) - 1;

export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);
/** 0 for Sunday. Day number 0 was a Thursday. */
export const weekdayOf = (day) => (((dayNumber(day) + 4) % 7) + 7) % 7;
export const utcDayOf = (millis) => DateTime.fromMillis(millis, FIXED).toISODate();
export const utcNoonOf = (day) => (dayNumber(day) + 0.5) * DAY_MS;
export const addDays = (day, count) => utcDayOf((dayNumber(day) + count) * DAY_MS);
export const addMonths = (day, months) => toDateTime(day).plus({ months }).toISODate();
export const shiftMonth = (month, count) => monthOf(addMonths(dayInMonth(month, 1), count));
export const lastDayOfMonth = (month) => dayInMonth(month, monthFacts(month).length);

export const daysOfMonth = (month) =>
  Array.from({ length: monthFacts(month).length }, (_, index) => dayInMonth(month, index + 1));

export const monthsOfYear = (year) =>
  Array.from({ length: 12 }, (_, index) => `${year}-${twoDigits(index + 1)}`);

export const formatDay = (day, pattern) => toDateTime(day).toFormat(pattern);

// Years 1900 to 8999, so that the local day of an instant has four digits in every zone.
const UTC_INSTANT = /^(19|[2-8]\d).{8}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const ZONED_INSTANT = /^.{10}[T ][\d:.,]{4,30}(Z|[+-]\d\d(:?\d\d)?)$/;
const isUtcInstant = (text) => UTC_INSTANT.test(text) && isDay(text.slice(0, 10));

/** Any ISO 8601 time that names its offset, in the form the app stores; otherwise undefined. */
export function toUtcInstant(value) {
  if (typeof value !== 'string') return undefined;
  if (isUtcInstant(value)) return value;
  const converted =
    ZONED_INSTANT.test(value) && DateTime.fromISO(value.replace(' ', 'T'), FIXED).toISO();
  return converted && isUtcInstant(converted) ? converted : undefined;
}
