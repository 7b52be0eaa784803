import { fault } from '../../rules/fault';

export const PATIENCE_SECONDS = 10;
const READS = ['getAllKeys', 'getItem', 'multiGet'];
const WRITES = ['setItem', 'multiSet', 'multiRemove'];

// Kept per storage, so that a new launch or a second try at recovery also waits for them.
const overdueWrites = new WeakMap();

/**
 * Wraps AsyncStorage so that no call can hang the app. A call that outlasts our patience fails. If
 * it is a write, later calls are refused until it answers: it must not land on newer data.
 */
export function watchStorage(storage, onLateWrite) {
  const countOverdue = (change) =>
    overdueWrites.set(storage, (overdueWrites.get(storage) ?? 0) + change);

  function holdUntil(answer) {
    function release() {
      countOverdue(-1);
      onLateWrite();
    }
    countOverdue(1);
    answer.then(release, release);
  }

  function watch(method, args) {
    if (overdueWrites.get(storage) > 0) return Promise.reject(fault('storageStalled'));
    return new Promise((resolve, reject) => {
      const answer = storage[method](...args);
      let waited = 0;
      // Counted in ticks, so that time spent suspended in the background does not count.
      const timer = setInterval(() => {
        waited += 1;
        if (waited < PATIENCE_SECONDS) return;
        clearInterval(timer);
        if (WRITES.includes(method)) holdUntil(answer);
        reject(fault('storageStalled'));
      }, 1000);
      answer.then(resolve, reject).then(() => clearInterval(timer));
    });
  }

  return Object.fromEntries(
    [...READS, ...WRITES].map((method) => [method, (...args) => watch(method, args)]),
  );
}
