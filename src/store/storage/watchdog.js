import { fault } from '../../rules/fault';

export const PATIENCE_SECONDS = 10;
const METHODS = ['getAllKeys', 'getItem', 'multiGet', 'setItem', 'multiSet', 'multiRemove'];

/**
 * Wraps AsyncStorage so that no call can hang the app. A call that outlasts our patience fails, and
 * later calls are refused until it answers: it may still land, and must not land on newer data.
 */
export function watchStorage(storage, onLateAnswer = () => {}) {
  let overdueCalls = 0;

  function watch(method, args) {
    if (overdueCalls > 0) return Promise.reject(fault('storageStalled'));
    return new Promise((resolve, reject) => {
      const answer = storage[method](...args);
      let waited = 0;
      // Counted in ticks, so that time spent suspended in the background does not count.
      const timer = setInterval(() => {
        waited += 1;
        if (waited < PATIENCE_SECONDS) return;
        clearInterval(timer);
        overdueCalls += 1;
        reject(fault('storageStalled'));
      }, 1000);
      answer.then(resolve, reject).then(() => {
        clearInterval(timer);
        if (waited < PATIENCE_SECONDS) return;
        overdueCalls -= 1;
        onLateAnswer();
      });
    });
  }

  return Object.fromEntries(METHODS.map((method) => [method, (...args) => watch(method, args)]));
}
