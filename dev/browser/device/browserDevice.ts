import type { Device } from '@/device/device';
import { PreviewMap } from '../map/PreviewMap';
import { clock } from './clock';
import { onPhoneChange, phone, setPhone } from './phone';
import { photos } from './photos';
import { platformSignIn } from './platformSignIn';
import { showSystemBanner } from './systemBanner';
import { TimePicker } from './TimePicker';

const tapListeners = new Set<(path: string) => void>();

/** A Device made of browser parts, steered from the dev panel. */
export const browserDevice: Device = {
  clock,
  watchNetwork(listener) {
    const report = () => listener(phone().network === 'online');
    report();
    return onPhoneChange(report);
  },
  locate: async () =>
    phone().location === 'denied' ? { problem: 'denied' } : phone().place,
  photos,
  Map: PreviewMap,
  TimePicker,
  notifications: {
    permission: async () => phone().notifications,
    async ask() {
      if (phone().notifications === 'unasked') {
        setPhone({ notifications: 'granted' });
      }
      return phone().notifications;
    },
    async show({ title, body, path }) {
      if (phone().notifications === 'granted') {
        showSystemBanner(title, body, () =>
          tapListeners.forEach(listener => listener(path)),
        );
      }
    },
    onOpen(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  },
  platformSignIn,
  setTheme() {},
  async shareFile({ name, type, text }) {
    const href = URL.createObjectURL(new Blob([text], { type }));
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
  },
  openUrl: async url => showSystemBanner('A phone would open', url),
  openSystemSettings: async () =>
    showSystemBanner(
      'A phone would open its settings',
      'Here, use the dev panel.',
    ),
  reportCrash: error => console.error(error),
};
