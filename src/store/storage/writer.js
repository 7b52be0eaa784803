import { DEFAULT_SETTINGS } from '../settings';
import { chunkTexts, planChunks } from './chunks';
import { encodeIndex, perStoredList, INDEX_KEY, partKey, partsOf } from './layout';

const CHUNKS_PER_WRITE = 32;
const NO_CHUNKS = perStoredList(() => []);
const allChunks = (chunksByList) => Object.values(chunksByList).flat();

/**
 * Writes whole states atomically, one at a time, carrying on from what `readStorage` `found`.
 * New chunks go under fresh keys, one write of the index commits them, and the rest is swept.
 */
export function createWriter(storage, found) {
  let { state: storedState, chunks: storedChunks = NO_CHUNKS, isFreshInstall } = found;
  let nextPart = found.parts.reduce((highest, part) => Math.max(highest, part), 0) + 1;

  // A write that reports failure may have landed, and reading it back proves nothing, because iOS
  // answers from a cache. So a part stays here, safe from sweeps, until a later index is confirmed.
  let maybeListed = found.parts;
  let unlisted = [];
  // Null while in doubt, which makes the next write store the index even if nothing changed.
  let storedIndex =
    found.parts.length === partsOf(allChunks(storedChunks)).length ? found.indexText : null;

  async function putChunks(chunks) {
    for (let start = 0; start < chunks.length; start += CHUNKS_PER_WRITE) {
      const pairs = chunks.slice(start, start + CHUNKS_PER_WRITE).flatMap((chunk) => {
        const texts = chunkTexts(chunk);
        chunk.parts = texts.map(() => nextPart++);
        chunk.length = texts.reduce((sum, text) => sum + text.length, 0);
        return texts.map((text, index) => [partKey(chunk.parts[index]), text]);
      });
      try {
        await storage.multiSet(pairs);
      } catch (error) {
        unlisted = unlisted.concat(partsOf(chunks.filter((chunk) => chunk.parts)));
        throw error;
      }
    }
  }

  async function putIndex(chunksByList, settings) {
    const index = encodeIndex(chunksByList, settings);
    if (index === storedIndex) return;
    storedIndex = null;
    await storage.setItem(INDEX_KEY, index);
    storedIndex = index;
    isFreshInstall = false;
    const listed = new Set(partsOf(allChunks(chunksByList)));
    unlisted = unlisted.concat(maybeListed.filter((part) => !listed.has(part)));
    maybeListed = [...listed];
  }

  /** Removes the parts that no stored index can list. They are tried again until they are gone. */
  async function sweep() {
    if (unlisted.length === 0) return;
    const swept = new Set(unlisted);
    await storage.multiRemove(unlisted.map(partKey));
    unlisted = unlisted.filter((part) => !swept.has(part));
  }

  async function write(state) {
    const planned = perStoredList((list) =>
      state[list] === storedState?.[list]
        ? storedChunks[list]
        : planChunks(storedChunks[list], state[list]),
    );
    const fresh = allChunks(planned).filter((chunk) => !chunk.parts);
    try {
      if (isFreshInstall) await putIndex(NO_CHUNKS, DEFAULT_SETTINGS);
      await putChunks(fresh);
      maybeListed = maybeListed.concat(partsOf(fresh));
      await putIndex(planned, state.settings);
      storedState = state;
      storedChunks = planned;
    } finally {
      // The data is safe whether or not this works, so nobody waits for it.
      sweep().catch(() => {});
    }
  }

  return { write, sweep };
}
