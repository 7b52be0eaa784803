import { decodeBackup } from '../../src/rules/backupFormat';
import { byStampNewestFirst } from '../../src/rules/fileNames';
import { describeError } from '../../src/strings/problems';
import { backupOf, entry, everyKind, goal, steps } from '../support/records';

const CLEAN = backupOf(everyKind());
const rewritten = (replacer, indent) => JSON.stringify(JSON.parse(CLEAN), replacer, indent);
const eachObject = (change) =>
  rewritten((_, value) => (value?.constructor === Object ? change(value) : value));

function decodeFile(content) {
  const bytes = Buffer.from(content);
  return decodeBackup(bytes.toString(), bytes.length);
}

function causeOf(content) {
  try {
    return decodeFile(content);
  } catch (error) {
    return describeError(error);
  }
}

test('a backup has exactly the documented keys', () => {
  expect(Object.keys(JSON.parse(CLEAN)).join()).toBe(
    'format,schemaVersion,exportedAt,goals,subGoals,checkIns,diary,achievements,settings',
  );
});

test.each([
  ['a byte order mark', `\ufeff${CLEAN}`],
  ['indentation and CRLF', `${rewritten(null, '\t')}\n`.replaceAll('\n', '\r\n')],
  ['another key order', eachObject((value) => Object.fromEntries(Object.entries(value).reverse()))],
  ['unknown keys', eachObject((value) => ({ ...value, colour: 'red' }))],
  ['absent nullable fields', rewritten((_, value) => value ?? undefined)],
  ['times without milliseconds', CLEAN.replaceAll('.000Z', 'Z')],
  ['times with an offset', CLEAN.replaceAll('T09:00:00.000Z', 'T14:30:00+05:30')],
  ['times after a space', CLEAN.replaceAll('T09', ' 09')],
  ['escaped letters', CLEAN.replaceAll('é', '\\u00e9')],
  ['a link to a goal that is gone', CLEAN.replace('"linkedGoalIds":[', '"linkedGoalIds":["gone",')],
])('%s restores the same as a clean file', (_, text) => {
  expect(text).not.toBe(CLEAN);
  expect(decodeBackup(text)).toEqual(decodeBackup(CLEAN));
});

test('odd ids and text beyond the editors’ limits are kept as they are', () => {
  const data = {
    goals: [goal({ id: '__proto__', title: 'x'.repeat(500) })],
    subGoals: steps(1, () => ({ id: '__proto__' }), '__proto__'),
    diary: [entry('2030-01-01', ` ${'y'.repeat(9000)}\ufffd `)],
  };
  expect(decodeFile(backupOf(data)).data).toMatchObject(data);
});

test('ids that are numbers become text, and still match', () => {
  const { data } = decodeFile(
    backupOf({
      goals: [goal({ id: 0 })],
      subGoals: steps(1, undefined, 0),
      diary: [entry('2027-03-03', 'a', { linkedGoalIds: [0] })],
    }),
  );
  expect(data).toMatchObject({
    goals: [{ id: '0' }],
    subGoals: [{ goalId: '0' }],
    diary: [{ linkedGoalIds: ['0'] }],
  });
});

const NOT_UTF8 = 'The file is not UTF-8 text. Use the original, or save it again as UTF-8';

test.each([
  ['The file is empty', ' \n'],
  ['The file ends too early. It may not have been copied in full', CLEAN.slice(0, 200)],
  ['The file is not in Yearkeep’s backup format', 'null'],
  [NOT_UTF8, Buffer.from(CLEAN, 'utf16le')],
  [NOT_UTF8, Buffer.from(backupOf({ goals: [goal({ title: 'Café' })] }), 'latin1')],
  [
    'The file has no valid “schemaVersion”',
    CLEAN.replace('"schemaVersion":1', '"schemaVersion":"1"'),
  ],
  ['The list of diary entries is missing', CLEAN.replace('"diary"', '"journal"')],
  ['Goal 1 has no valid “targetDate”', CLEAN.replace('2027-12-31', '2027-02-29')],
  ['Goal 2 has the same id as an earlier one', backupOf({ goals: [goal(), goal()] })],
  ['Sub-goal 1 belongs to a goal that is not in the file', backupOf({ subGoals: steps(1) })],
  [
    'Two diary entries on 3 March 2027',
    backupOf({ diary: [entry('2027-03-03', 'a'), entry('2027-03-03', 'b', { id: 'b' })] }),
  ],
])('refuses with: %s', (cause, text) => {
  expect(causeOf(text)).toBe(cause);
});

test('backups of one minute sort by their number', () => {
  const names = [
    'backup-20270102-0000.json',
    'backup-20270101-0005-10.json',
    'backup-20270101-0005-2.json',
    'backup-20270101-0005.json',
    'other.json',
  ];
  const files = names.map((name) => ({ name }));
  expect([...files].reverse().sort(byStampNewestFirst)).toEqual(files);
});
