import type { Party } from '@domain/records/trips';
import type { State } from '@/store/store';
import { setPhone } from './device/phone';
import { control } from './devServer';

const KEY = 'dev.nextAccount';

type Landing = { role: Party; path: string };
type NextAccount = Landing & { userId: string; signInToken: string };

const read = (key: string) => JSON.parse(localStorage.getItem(key) ?? 'null');

export const signedInUserId = (): string | null => read('kerbkey.ownerId');

/** Restarts the app as that user, in the frame or in whichever tab it is. */
export async function switchAccount(userId: string, landing: Landing) {
  const signInToken = await control<string>('sign-in-token', { userId });
  const next: NextAccount = { ...landing, userId, signInToken };
  localStorage.setItem(KEY, JSON.stringify(next));
}

/** The app's side. It must run before the app reads what it has stored. */
export function followAccountSwitches() {
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key === KEY && newValue) {
      location.replace((JSON.parse(newValue) as NextAccount).path);
    }
  });
  const next: NextAccount | null = read(KEY);
  if (!next) {
    return;
  }
  const { userId, role, path, signInToken } = next;
  const stale: (keyof State)[] = ['kept', 'uploads'];
  stale.forEach(slice => localStorage.removeItem(`kerbkey.${slice}`));
  localStorage.setItem('kerbkey.ownerId', JSON.stringify(userId));
  localStorage.setItem('kerbkey.drafts', JSON.stringify({ role }));
  localStorage.removeItem(KEY);
  history.replaceState(null, '', path);
  setPhone({ signInToken, network: 'online' });
}
