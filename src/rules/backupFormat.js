import { toUtcInstant } from './days';
import { fault } from './fault';
import { perList, RECORD_FIELDS, SCHEMA_VERSION, SETTINGS_FIELDS } from './records';

const FORMAT = 'resolutions-backup';
export const RESCUE_FORMAT = 'yearkeep-rescue';
export const LARGEST_BACKUP_BYTES = 200_000_000;

export const encodeBackup = (data, exportedAt) =>
  JSON.stringify({
    format: FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    ...perList((list) => data[list]),
    settings: data.settings,
  });

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

// Each byte that is not UTF-8 decodes to a three-byte U+FFFD. One that a user typed adds nothing.
const lostLetters = (text, fileSize) =>
  text.includes('\ufffd') && new TextEncoder().encode(text).length > fileSize;

function parse(text, fileSize) {
  if (lostLetters(text, fileSize) || text.includes('\0')) throw fault('notUtf8');
  const json = text.trim(); // Also drops a byte order mark.
  if (json === '') throw fault('emptyFile');
  try {
    return JSON.parse(json);
  } catch {
    throw fault(json.startsWith('{') && !json.endsWith('}') ? 'cutShort' : 'notJson');
  }
}

function readFields(source, readers, where) {
  if (!isObject(source)) throw fault('badRecord', where);
  const record = {};
  for (const field in readers) {
    record[field] = readers[field](source[field]);
    if (record[field] === undefined) throw fault('badField', { ...where, field });
  }
  return record;
}

function firstRepeat(records, field) {
  const seen = new Set();
  return records.findIndex((record, index) => seen.add(record[field]).size === index);
}

function readList(file, list) {
  if (!Array.isArray(file[list])) throw fault('missingList', { list });
  const records = file[list].map((source, index) =>
    readFields(source, RECORD_FIELDS[list], { list, index }),
  );
  const index = firstRepeat(records, 'id');
  if (index >= 0) throw fault('repeatedId', { list, index });
  return records;
}

function readData(file) {
  const data = perList((list) => readList(file, list));
  for (const list of ['checkIns', 'diary']) {
    const index = firstRepeat(data[list], 'date');
    if (index >= 0) throw fault('repeatedDay', { list, day: data[list][index].date });
  }
  const goalIds = new Set(data.goals.map((goal) => goal.id));
  const index = data.subGoals.findIndex((step) => !goalIds.has(step.goalId));
  if (index >= 0) throw fault('orphanStep', { list: 'subGoals', index });
  for (const entry of data.diary) {
    entry.linkedGoalIds = [...new Set(entry.linkedGoalIds)].filter((id) => goalIds.has(id));
  }
  return { ...data, settings: readFields(file.settings, SETTINGS_FIELDS, { list: 'settings' }) };
}

/** Checks a backup's text in full and gives `{ exportedAt, data }`, or throws the first fault. */
export function decodeBackup(text, fileSize) {
  const file = parse(text, fileSize);
  if (file?.format === RESCUE_FORMAT) throw fault('rescueFile');
  if (file?.format !== FORMAT) throw fault('otherFormat');
  if (!Number.isInteger(file.schemaVersion) || file.schemaVersion < 1) throw fault('noVersion');
  if (file.schemaVersion > SCHEMA_VERSION) throw fault('newerBackup');
  const exportedAt = toUtcInstant(file.exportedAt);
  if (!exportedAt) throw fault('noExportTime');
  return { exportedAt, data: readData(file) };
}
