import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, NativeModules, Platform } from 'react-native';
import { storageEntriesOf } from '../../dev/sample/storageEntries';
import { App } from '../../src/App';
import { clock } from '../../src/device/clock';
import { DayPicker } from '../../src/device/DayPicker';
import { backButton } from '../../src/device/system';
import { readStorage } from '../../src/store/storage/reader';
import { createFakeFiles } from '../fakes/files';
import { createFakeMail } from '../fakes/mail';
import { setRegion } from '../fakes/region';
import { createFakeStorage } from '../fakes/storage';
import { NOW } from './records';

export const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Lets a chain of write, draw and follow-up run out. */
export async function settle() {
  for (let round = 0; round < 3; round += 1) await wait(20);
}

const control = (name, role = 'button') => screen.getAllByRole(role, { name }).at(0);

async function tap(name, role) {
  await userEvent.press(control(name, role));
  await settle();
}

async function pickDay(label, day) {
  const timestamp = Date.parse(`${day}T12:00:00Z`);
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
  await tap(label);
  if (Platform.OS === 'android') return;
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent: { timestamp } });
  await tap('Done');
}

/** Drives the whole app under Jest. test/browser/driver.js does the same in Chromium. */
export function phoneDriver() {
  const appStateListeners = new Set();
  const device = {
    files: createFakeFiles(),
    mail: createFakeMail(),
    clipboard: { copy: jest.fn(async () => true) },
    screenReader: { announce: jest.fn(), focus: jest.fn() },
    describeDevice: () => ({ system: 'TestOS 1', model: 'Test phone' }),
  };

  async function launch() {
    render(<App services={{ ...device, storage: app.storage, clock, backButton, DayPicker }} />);
    await settle();
    return app;
  }

  async function moveTo(appState) {
    await act(async () => appStateListeners.forEach((listener) => listener(appState)));
    await settle();
  }

  const app = {
    ...device,
    control,
    tap,
    pickDay,
    wait,

    /** `prepare(storage)` may damage the storage, or set a fault, before the app starts. */
    async open({ at = NOW, zone = 'UTC', locale, data, prepare } = {}) {
      jest.useFakeTimers({ now: new Date(at) });
      setRegion(zone, locale);
      AppState.addEventListener = (_, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
      };
      app.storage = createFakeStorage(Platform.OS, data && (await storageEntriesOf(data)));
      prepare?.(app.storage);
      return launch();
    },

    /** Kills the app and starts it again. */
    reopen(at, zone) {
      app.storage.isKilled = true;
      app.storage = app.storage.restarted();
      screen.unmount();
      if (at) jest.setSystemTime(new Date(at));
      if (zone) setRegion(zone);
      return launch();
    },

    goToBackground: () => moveTo('background'),

    async returnAt(at, zone) {
      jest.setSystemTime(new Date(at));
      if (zone) setRegion(zone);
      await moveTo('active');
    },

    goOffline() {
      for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) global[name] = undefined;
    },

    tab: (name) => tap(name, Platform.OS === 'ios' ? 'button' : 'tab'),

    /** Two taps, the second before the screen has answered the first. */
    async doubleTap(name, role) {
      const target = control(name, role);
      await act(async () => [1, 2].forEach(() => fireEvent.press(target, { nativeEvent: {} })));
      await settle();
    },

    field: (label) => screen.getAllByLabelText(label).at(-1),

    async fill(label, text) {
      fireEvent.changeText(app.field(label), text);
      await settle();
    },

    async search(label, text) {
      await app.fill(label, text);
      await wait(200);
      await settle();
    },

    importFile(text, size = Buffer.byteLength(text)) {
      device.files.fileToPick = { size, read: jest.fn(async () => text) };
      return tap('Import file');
    },

    sees: (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen(),
    seesNo: (text) => expect(screen.queryAllByText(text).length).toBe(0),
    seesNamed: (name) => expect(app.field(name)).toBeOnTheScreen(),

    /** The screen-reader names that match, from top to bottom. */
    names: (pattern) =>
      screen
        .queryAllByLabelText(pattern)
        .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel),

    stored: async () => (await readStorage(app.storage.restarted())).state,
    checkStored: async (check) => check(await app.stored()),
  };
  return app;
}

export const openApp = (options) => phoneDriver().open(options);
