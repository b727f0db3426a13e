import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { deviceKeys } from '@/config/environment';
import { createDevice } from '@/device/native/createDevice';
import { App } from '../../App';
import { name } from '../../app.json';
import { emulatedBackend } from '../emulatedBackend';
import { DEV_PORT, portsFrom } from '../stack/addresses';

const device = createDevice({ ...deviceKeys, sentryDsn: undefined });
const backend = emulatedBackend(
  portsFrom(DEV_PORT),
  getReactNativePersistence(AsyncStorage),
);

const Root = () => <App device={device} backend={backend} />;

AppRegistry.registerComponent(name, () => Root);
