import { pick } from 'es-toolkit';
import { setPhone, type Phone, type phoneChoices } from '../device/phone';
import { Section, Settings, type Labels } from './parts';
import type { SectionProps } from './useOverview';
import { places, usePhone } from './usePhone';

type Choices = Pick<Phone, keyof typeof phoneChoices>;

const permission = { allowed: 'Allowed', denied: 'Denied' };

const labels: Labels<Choices> = {
  network: ['Network', { online: 'Online', offline: 'Offline' }],
  location: ['Location', permission],
  camera: ['Camera', permission],
  notifications: [
    'Notifications',
    { granted: 'Allowed', denied: 'Denied', unasked: 'Not asked' },
  ],
  system: ['System', { ios: 'iOS', android: 'Android' }],
};

export function PhoneSettings({ steer }: Pick<SectionProps, 'steer'>) {
  const { settings, place } = usePhone();

  // As on coming back from a phone's settings, the app wakes and looks again.
  function change(changes: Partial<Phone>) {
    setPhone(changes);
    return steer('wake', {});
  }

  const placeChoice = (
    <select
      aria-label="The phone’s place"
      value={place?.name}
      onChange={({ target }) =>
        change({ place: pick(places[target.selectedIndex]!, ['lat', 'lng']) })
      }
    >
      {places.map(({ name }) => (
        <option key={name}>{name}</option>
      ))}
    </select>
  );
  return (
    <Section title="Phone" aside={placeChoice}>
      <Settings<Choices> labels={labels} values={settings} onChange={change} />
    </Section>
  );
}
