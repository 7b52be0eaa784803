// Runs in the page: puts `entries` into the preview's storage, and gives all that it holds if asked.
async function visitStorage({ entries, dump }) {
  const resultOf = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const opening = indexedDB.open('yearkeep-storage');
  opening.onupgradeneeded = () => opening.result.createObjectStore('values');
  const database = await resultOf(opening);
  const transaction = database.transaction('values', 'readwrite');
  const finished = new Promise((resolve) => (transaction.oncomplete = resolve));
  const store = transaction.objectStore('values');
  entries.forEach(([key, value]) => store.put(value, key));
  const [keys = [], values] = dump
    ? await Promise.all([store.getAllKeys(), store.getAll()].map(resultOf))
    : [];
  await finished;
  database.close();
  return keys.map((key, index) => [key, values[index]]);
}

/** Fills the preview's storage from a page of its origin that does not run the app. */
export async function seedStorage(page, entries) {
  await page.goto('/metadata.json');
  await page.evaluate(visitStorage, { entries });
}

export const dumpStorage = (page) => page.evaluate(visitStorage, { entries: [], dump: true });
