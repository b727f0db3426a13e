import type { Point } from '@domain/geo';

const KEY = 'dev.phone';

/** How the pretend phone behaves. The first choice of each is the default. */
export const phoneChoices = {
  network: ['online', 'offline'],
  location: ['allowed', 'denied'],
  camera: ['allowed', 'denied'],
  notifications: ['granted', 'denied', 'unasked'],
  system: ['ios', 'android'],
} as const;

export type Phone = {
  [Name in keyof typeof phoneChoices]: (typeof phoneChoices)[Name][number];
} & {
  place: Point;
  /** How far its clock is ahead of the browser's. */
  clockAhead: number;
  appVersion?: string;
  /** Set to sign in as a demo account; cleared once it is used. */
  signInToken: string | null;
};

const defaults: Phone = {
  network: 'online',
  location: 'allowed',
  camera: 'allowed',
  notifications: 'granted',
  system: 'ios',
  place: { lat: 37.7749, lng: -122.4194 },
  clockAhead: 0,
  signInToken: null,
};

// Kept in localStorage, which the panel and the framed app share.
export const phone = (): Phone => ({
  ...defaults,
  ...JSON.parse(localStorage.getItem(KEY) ?? '{}'),
});

export function setPhone(change: Partial<Phone>) {
  localStorage.setItem(KEY, JSON.stringify({ ...phone(), ...change }));
  // The browser tells every window but the one that wrote.
  dispatchEvent(new StorageEvent('storage', { key: KEY }));
}

export function onPhoneChange(listener: () => void) {
  const filter = ({ key }: StorageEvent) => key === KEY && listener();
  window.addEventListener('storage', filter);
  return () => window.removeEventListener('storage', filter);
}

// For browser tests, and for a developer's console.
Object.assign(window, { setPhone });
