import { fault } from '../../rules/fault';
import { perList, RECORD_LISTS, SCHEMA_VERSION } from '../../rules/records';
import { DEFAULT_SETTINGS } from '../settings';

// What the keys and the index look like. docs/data.md describes the format.

export const STORED_LISTS = [...RECORD_LISTS, 'drafts'];

export const KEY_PREFIX = 'yearkeep:';
export const INDEX_KEY = `${KEY_PREFIX}index`;
const PART_PREFIX = `${KEY_PREFIX}part:`;

export const partKey = (part) => PART_PREFIX + part;

export const partsAmong = (keys) =>
  keys
    .filter((key) => key.startsWith(PART_PREFIX))
    .map((key) => Number(key.slice(PART_PREFIX.length)))
    .filter(Number.isSafeInteger);

export const perStoredList = (make) => perList(make, STORED_LISTS);

export const EMPTY_STATE = { ...perStoredList(() => []), settings: DEFAULT_SETTINGS };

export const partsOf = (chunks) => chunks.flatMap((chunk) => chunk.parts);
export const lengthOf = (chunks) => chunks.reduce((sum, chunk) => sum + chunk.length, 0);

// iOS keeps values of up to 1,024 characters elsewhere, and a move between the two is not atomic.
const SHORTEST_INDEX = 1025;

export const encodeIndex = (chunksByList, settings) =>
  JSON.stringify({
    version: SCHEMA_VERSION,
    settings,
    lists: perStoredList((list) => ({
      length: lengthOf(chunksByList[list]),
      chunks: chunksByList[list].map((chunk) => chunk.parts),
    })),
  }).padEnd(SHORTEST_INDEX);

export function parseStored(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw fault('damagedData');
  }
}

const isListing = (listing) =>
  Array.isArray(listing?.chunks) && listing.chunks.every(Array.isArray);

export function decodeIndex(text) {
  const index = parseStored(text);
  if (index?.version > SCHEMA_VERSION) throw fault('newerData');
  const isWhole =
    index?.version === SCHEMA_VERSION &&
    index.settings?.schemaVersion === SCHEMA_VERSION &&
    STORED_LISTS.every((list) => isListing(index.lists?.[list]));
  if (!isWhole) throw fault('damagedData');
  return index;
}
