import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { deviceKeys, environment } from '@/config/environment';
import { readSettings } from '@/config/readSettings';
import { createDevice } from '@/device/native/createDevice';
import { openBackend } from '@/services/backend.service';
import { App } from './App';
import { name, version } from './app.json';

// The device comes first, so that a failed start is reported as a crash.
const device = createDevice(deviceKeys);
const backend = openBackend(
  readSettings(environment, version),
  getReactNativePersistence(AsyncStorage),
);

const Root = () => <App device={device} backend={backend} />;

AppRegistry.registerComponent(name, () => Root);
