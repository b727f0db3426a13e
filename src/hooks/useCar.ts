import { useNavigation } from '@react-navigation/native';
import type { Vehicle } from '@domain/records/cars';
import type { Draft } from '@/store/drafts';
import type { Loadable } from './loadable';
import { useDraft } from './useDraft';
import { useRecord } from './useRecords';

const openedCar: Draft<Vehicle | null> = { key: 'openedCar', initial: null };

/**
 * Opens Car detail, handing it the vehicle that a list already has. After a
 * total that was `delivered`, it opens with delivery chosen.
 */
export function useOpenCar({ delivered }: { delivered?: boolean } = {}) {
  const navigation = useNavigation();
  const [, remember] = useDraft(openedCar);
  return (car: Vehicle) => {
    remember(car);
    navigation.navigate('Car', {
      vehicleId: car.id,
      ...(delivered && { delivered }),
    });
  };
}

/** The live vehicle; until it arrives, the one that was opened from a list. */
export function useCar(
  vehicleId: string | null | undefined,
): Loadable<Vehicle | null> {
  const live = useRecord('vehicles', vehicleId);
  const [opened] = useDraft(openedCar);
  return live.data === undefined && opened && opened.id === vehicleId
    ? { ...live, data: opened }
    : live;
}
