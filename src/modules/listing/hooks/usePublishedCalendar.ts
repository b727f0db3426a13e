import { blocksOfCar } from '@domain/queries/listing';
import type { Vehicle } from '@domain/records/cars';
import { useAction } from '@/hooks/useAction';
import { useList } from '@/hooks/useRecords';
import type { CarCalendar } from './carCalendar';

export function usePublishedCalendar(car: Vehicle): CarCalendar {
  const add = useAction('listing.block');
  const move = useAction('listing.moveBlock');
  const remove = useAction('listing.removeBlock');
  const setRoutine = useAction('listing.setRoutine');
  return {
    schedule: car,
    entries: useList(blocksOfCar(car.hostId, car.id)),
    addBlock: plan => add.run({ vehicleIds: [car.id], plan }),
    moveBlock: (blockId, plan) => move.run({ blockId, plan }),
    removeBlock: blockId => remove.run({ blockId }),
    setRoutine: routine => setRoutine.run({ vehicleId: car.id, ...routine }),
  };
}
