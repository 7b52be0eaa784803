import { startTransition, useEffect, useState } from 'react';
import { foldText } from '../../rules/text';

const CHARACTERS_PER_SLICE = 250_000;
const RECORD_OVERHEAD = 100;
const SCREENFUL = 20;

/** Scans in slices, with room for keystrokes between. Reports a first screenful, then everything. */
function scan(records, textOf, needle, report) {
  const matches = [];
  let next = 0;
  let timer;

  function scanSlice() {
    const hadScreenful = matches.length >= SCREENFUL;
    for (let read = 0; next < records.length && read < CHARACTERS_PER_SLICE; next += 1) {
      const text = textOf(records[next]);
      if (foldText(text).includes(needle)) matches.push(records[next]);
      read += text.length + RECORD_OVERHEAD;
    }
    if (next === records.length) return report(matches);
    if (!hadScreenful && matches.length >= SCREENFUL) report([...matches]);
    timer = setTimeout(scanSlice);
  }

  scanSlice();
  return () => clearTimeout(timer);
}

/** The `records` whose text holds `query`. The last result stays until the next one is ready. */
export function useSearch(records, query, textOf) {
  const needle = foldText(query);
  const [matches, setMatches] = useState(null);
  if (needle === '' && matches) setMatches(null);

  useEffect(() => {
    if (needle === '') return undefined;
    return scan(records, textOf, needle, (found) => startTransition(() => setMatches(found)));
  }, [records, textOf, needle]);

  return matches ?? records;
}
