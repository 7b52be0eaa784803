// A chunk is `{ records, length, parts }`: consecutive records of one list, the length of their
// JSON array, and the numbers of the keys that hold it. One that is not written yet has no `parts`.

const CHUNK_LENGTH = 32_000;

// Android cannot read back a value over about 2 MB, and a character can take three bytes.
const PART_LENGTH = 400_000;

function startsAt(records, offset, chunk) {
  const own = chunk.records;
  for (let index = 0; index < own.length; index += 1) {
    if (own[index] !== records[offset + index]) return false;
  }
  return true;
}

/**
 * Cuts `records` into chunks. A stored chunk whose records are still the same objects is kept, so
 * a write costs what changed. New records join a neighbour that has room, so chunks stay few.
 */
export function planChunks(storedChunks, records) {
  const byFirstRecord = new Map(storedChunks.map((chunk) => [chunk.records[0], chunk]));
  const planned = [];
  for (let offset = 0; offset < records.length;) {
    const stored = byFirstRecord.get(records[offset]);
    const piece =
      stored && startsAt(records, offset, stored)
        ? stored
        : { records: [records[offset]], length: JSON.stringify([records[offset]]).length };
    offset += piece.records.length;

    const last = planned[planned.length - 1];
    const bothStored = last?.parts && piece.parts;
    if (last && !bothStored && last.length + piece.length <= CHUNK_LENGTH) {
      planned[planned.length - 1] = {
        records: last.records.concat(piece.records),
        length: last.length + piece.length - 1, // "][" becomes ",".
      };
    } else {
      planned.push(piece);
    }
  }
  return planned;
}

/** A chunk's text, in more than one part only when a single record is enormous. */
export function chunkTexts(chunk) {
  const text = JSON.stringify(chunk.records);
  const texts = [];
  for (let start = 0; start < text.length;) {
    const splitsEmoji = text.codePointAt(start + PART_LENGTH - 1) > 0xffff;
    const end = start + PART_LENGTH + Number(splitsEmoji);
    texts.push(text.slice(start, end));
    start = end;
  }
  return texts;
}
