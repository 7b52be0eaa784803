import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { achievementRecords } from './achievements';
import { checkInRecords } from './checkIns';
import { createCommit } from './commit';
import { diaryRecords } from './diary';
import { draftRecords } from './drafts';
import { goalRecords } from './goals';
import { settingsRecord } from './settings';
import { readStorage } from './storage/reader';
import { watchStorage } from './storage/watchdog';
import { createWriter } from './storage/writer';
import { subGoalRecords } from './subGoals';
import { dayChanged, selectToday, todayReducer } from './today';

const allSlices = combineReducers({
  goals: goalRecords,
  subGoals: subGoalRecords,
  checkIns: checkInRecords,
  diary: diaryRecords,
  achievements: achievementRecords,
  drafts: draftRecords,
  settings: settingsRecord,
  today: todayReducer,
});

/** Resolves to the error that the work fails with, or to null. */
const errorOf = (work) =>
  work.then(
    () => null,
    (error) => error || new Error('Storage failed'),
  );

function createQueue() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = errorOf(result);
    return result;
  };
}

async function createPersistedStore(storedState, writer) {
  // redux-persist hides a rejected write from `flush`, so the engine resolves to its error instead.
  const engine = {
    getItem: async () => storedState,
    setItem: (_, state) => errorOf(writer.write({ ...state })),
  };
  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'yearkeep',
        storage: engine,
        blacklist: ['today'],
        serialize: false,
        deserialize: false,
        timeout: 0,
      },
      allSlices,
    ),
    // The default development checks walk every record on each action.
    middleware: () => [],
    devTools: false,
  });
  const persistor = await new Promise((resolve) => {
    const starting = persistStore(store, null, () => resolve(starting));
  });
  return { store, flush: async () => (await persistor.flush())[0] };
}

/**
 * Reads the stored data and gives the Redux store, with `commit`, `refreshToday` and `tidy` added.
 * It rejects if the data cannot be read whole. No store exists then, so nothing can write over it.
 */
export async function openStore(services) {
  const { clock } = services;
  const enqueue = createQueue();
  let tidy;
  const storage = watchStorage(services.storage, () => tidy?.());
  const found = await readStorage(storage);
  const writer = createWriter(storage, found);
  const { store, flush } = await createPersistedStore(found.state, writer);
  enqueue(flush);

  /** Makes storage hold the present state and nothing else. Resolves to an error, or null. */
  tidy = () => errorOf(enqueue(() => writer.write(store.getState()).then(writer.sweep)));

  function refreshToday() {
    const today = clock.wallTime().day;
    if (today !== selectToday(store.getState())) store.dispatch(dayChanged(today));
    return today;
  }
  refreshToday();

  const commit = createCommit({ store, flush, enqueue, clock, refreshToday });
  return { ...store, commit, refreshToday, tidy };
}
