import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { connectAuthEmulator, getReactNativePersistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { deviceKeys } from '@/config/environment';
import { createDevice } from '@/device/native/createDevice';
import { openBackend } from '@/services/backend.service';
import { App } from '../../App';
import { name, version } from '../../app.json';

const projectId = 'demo-kerbkey';

const device = createDevice({ ...deviceKeys, sentryDsn: undefined });
const backend = openBackend(
  {
    firebase: { apiKey: 'dev', projectId, appId: 'dev' },
    functionsUrl: `http://localhost:4703/${projectId}/us-central1`,
    cardTokens: {
      url: 'http://localhost:4700/stand-ins/payments/tokens',
      key: 'dev',
    },
    linkPrefixes: ['kerbkey://'],
    appVersion: version,
  },
  getReactNativePersistence(AsyncStorage),
);
connectAuthEmulator(backend.auth, 'http://localhost:4701');
connectFirestoreEmulator(backend.db, 'localhost', 4702);

const Root = () => <App device={device} backend={backend} />;

AppRegistry.registerComponent(name, () => Root);
