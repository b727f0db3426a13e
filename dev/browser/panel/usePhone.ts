import { useEffect, useState } from 'react';
import { cities } from '../../demo/catalogue/cities';
import { onPhoneChange, phone } from '../device/phone';

const nullarborPlain = {
  name: 'Somewhere with no cars',
  timezone: 'Australia/Perth',
  lat: -30.85,
  lng: 128.1,
};

export const places = [...cities, nullarborPlain];

export function usePhone() {
  const [settings, setSettings] = useState(phone);
  useEffect(() => onPhoneChange(() => setSettings(phone())), []);
  return {
    settings,
    place: places.find(({ lat }) => lat === settings.place.lat),
  };
}
