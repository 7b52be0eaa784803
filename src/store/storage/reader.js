import { fault } from '../../rules/fault';
import {
  decodeIndex,
  perStoredList,
  INDEX_KEY,
  lengthOf,
  parseStored,
  partKey,
  partsAmong,
  partsOf,
  STORED_LISTS,
} from './layout';

const CHUNKS_PER_READ = 100;

function parseChunk(parts, textByKey) {
  const texts = parts.map((part) => textByKey.get(partKey(part)));
  if (texts.some((text) => typeof text !== 'string')) throw fault('missingData');
  const text = texts.join('');
  const records = parseStored(text);
  if (!Array.isArray(records)) throw fault('damagedData');
  return { records, length: text.length, parts };
}

async function readChunks(storage, index) {
  const listed = STORED_LISTS.flatMap((list) =>
    index.lists[list].chunks.map((parts) => ({ list, parts })),
  );
  const chunks = perStoredList(() => []);
  for (let start = 0; start < listed.length; start += CHUNKS_PER_READ) {
    const batch = listed.slice(start, start + CHUNKS_PER_READ);
    const textByKey = new Map(await storage.multiGet(partsOf(batch).map(partKey)));
    for (const { list, parts } of batch) chunks[list].push(parseChunk(parts, textByKey));
  }
  if (STORED_LISTS.some((list) => lengthOf(chunks[list]) !== index.lists[list].length)) {
    throw fault('damagedData');
  }
  return chunks;
}

/**
 * Reads everything or throws. Gives the `state` (undefined on a fresh install) and what a writer
 * needs to carry on from it: its `chunks`, the `indexText`, and all `parts` found, listed or not.
 */
export async function readStorage(storage) {
  const [keys, indexText] = await Promise.all([storage.getAllKeys(), storage.getItem(INDEX_KEY)]);
  const parts = partsAmong(keys);
  if (indexText === null) {
    // An index is always written before the first part, so parts without one mean it was lost.
    if (parts.length > 0) throw fault('missingData');
    return { parts, isFreshInstall: true };
  }
  const index = decodeIndex(indexText);
  const chunks = await readChunks(storage, index);
  const lists = perStoredList((list) => [].concat(...chunks[list].map(({ records }) => records)));
  return { state: { ...lists, settings: index.settings }, chunks, indexText, parts };
}
