import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { clock } from './src/device/clock';
import { DayPicker } from './src/device/DayPicker';
import { files } from './src/device/files';
import { mail } from './src/device/mail';
import { backButton, clipboard, describeDevice, screenReader } from './src/device/system';

const services = {
  storage: AsyncStorage,
  clock,
  files,
  mail,
  clipboard,
  screenReader,
  backButton,
  describeDevice,
  DayPicker,
};

registerRootComponent(function Yearkeep() {
  return <App services={services} />;
});
