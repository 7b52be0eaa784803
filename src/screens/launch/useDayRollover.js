import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services';

const MINUTE_MS = 60_000;

/**
 * Keeps the store's day current. Midnight falls on a whole minute in every zone, so looking then
 * also catches a clock change, a new zone and a clock set by hand.
 */
export function useDayRollover(store) {
  const { clock } = useServices();
  useEffect(() => {
    let timer;
    function schedule() {
      clearTimeout(timer);
      timer = setTimeout(look, MINUTE_MS - (Date.parse(clock.now()) % MINUTE_MS));
    }
    function look() {
      store.refreshToday();
      schedule();
    }
    schedule();
    const subscription = AppState.addEventListener('change', look);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [store, clock]);
}
