import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { App } from '../../App';
import { emulatedBackend } from '../emulatedBackend';
import { portsFrom } from '../stack/addresses';
import { browserDevice } from './device/browserDevice';
import { onPhoneChange, phone, setPhone } from './device/phone';

/** The same App as on a phone, handed browser parts and the emulators. */
export async function phoneApp() {
  const backend = emulatedBackend(
    portsFrom(Number(location.port)),
    browserLocalPersistence,
    phone().appVersion,
  );
  let wasOnline = true;

  async function follow() {
    const { network, signInToken } = phone();
    if (wasOnline !== (network === 'online')) {
      wasOnline = !wasOnline;
      await (wasOnline ? enableNetwork : disableNetwork)(backend.db);
    }
    if (signInToken) {
      setPhone({ signInToken: null });
      await signInWithCustomToken(backend.auth, signInToken);
    }
  }
  onPhoneChange(follow);
  await follow();
  return <App device={browserDevice} backend={backend} />;
}
