import { registerRootComponent } from 'expo';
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
