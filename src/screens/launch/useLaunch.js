import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { openStore } from '../../store/openStore';
import { FONT_FILES } from '../../theme/type';

// Android mounts the app anew when it recreates its activity. The store carries on, because two
// of them must never write to one storage.
const stores = new WeakMap();

async function launch(services) {
  if (!stores.has(services)) stores.set(services, openStore(services));
  // Without its fonts the app is plainer, but it still works.
  const [opening] = await Promise.allSettled([stores.get(services), loadAsync(FONT_FILES)]);
  if (opening.status === 'rejected') stores.delete(services);
  return { store: opening.value, error: opening.reason };
}

/** Loads the data and the fonts. Gives the `store`, or an `error` and a way to `retry`. */
export function useLaunch(services) {
  const [result, setResult] = useState({});
  // Begun before the first draw, so that storage works while React does.
  const [firstLaunch] = useState(() => launch(services));
  useEffect(() => {
    firstLaunch.then(setResult);
  }, [firstLaunch]);

  async function retry() {
    const next = await launch(services);
    setResult(next);
    return next;
  }

  return { ...result, retry };
}
