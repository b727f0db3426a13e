import { attempt } from 'es-toolkit';

/** Zones named since Android 7, each with an older one whose clocks agree. */
export const olderZones: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'Etc/GMT+3',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'Etc/GMT+3',
  'Asia/Atyrau': 'Etc/GMT-5',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Qostanay': 'Etc/GMT-5',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Etc/GMT-4',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** The name to give Intl, which throws on a zone newer than the phone's system. */
export function knownZone(timeZone: string) {
  const older = olderZones[timeZone];
  const isUnknown = () =>
    attempt(() => new Intl.DateTimeFormat('en', { timeZone }))[0];
  return older && isUnknown() ? older : timeZone;
}
