import { registerRootComponent } from 'expo';
import { InteractionManager } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/App';
import { clock } from '../src/device/clock';
import { withSampleData } from './sample/withSampleData';
import { DateInput } from './standIns/DateInput';
import { createFiles } from './standIns/files';
import { mail } from './standIns/mail';
import { createStorage } from './standIns/storage';
import { backButton, clipboard, describeDevice, screenReader } from './standIns/system';

// As on a phone, screens that are covered leave the page.
enableScreens();

// As on a phone, lists draw more rows on a timer. Without a deadline they wait for an idle
// callback, which Chromium may never run after a scroll.
InteractionManager.setDeadline(16);

const isSample = process.env.EXPO_PUBLIC_SAMPLE === '1';
const profile = isSample ? 'yearkeep-sample' : 'yearkeep';
const storage = createStorage(profile);

const services = {
  storage: isSample ? withSampleData(storage, clock) : storage,
  files: createFiles(profile),
  DayPicker: DateInput,
  clock,
  mail,
  clipboard,
  screenReader,
  backButton,
  describeDevice,
};

registerRootComponent(function YearkeepPreview() {
  return <App services={services} />;
});
