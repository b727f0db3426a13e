import { useCallback, useMemo, useState } from 'react';
import { sortBy, union, without, xor } from 'es-toolkit';
import { carName } from '@domain/format';
import { carMatches } from '@domain/listing/fleet';
import { carSecretsOfHost } from '@domain/queries/listing';
import type { Vehicle } from '@domain/records/cars';
import { useMe } from '@/hooks/useMe';
import { useList } from '@/hooks/useRecords';

/** A host's cars by name: those that match what is typed, and those selected. */
export function useFleet(cars: Vehicle[]) {
  const secrets = useList(carSecretsOfHost(useMe().id)).data;
  const [typed, setTyped] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const rows = useMemo(
    () =>
      sortBy(cars, [car => carName(car).toLowerCase(), 'createdAt'])
        .map(car => ({
          car,
          plate: secrets?.find(({ id }) => id === car.id)?.plate ?? '',
          isSelected: selectedIds.includes(car.id),
        }))
        .filter(({ car, plate }) => carMatches(car, plate, typed)),
    [cars, secrets, selectedIds, typed],
  );
  const shownIds = rows.map(({ car }) => car.id);

  return {
    rows,
    typed,
    setTyped,
    selected: cars.filter(({ id }) => selectedIds.includes(id)),
    toggle: useCallback(
      (id: string) => setSelectedIds(ids => xor(ids, [id])),
      [],
    ),
    selectShown: (isSelected: boolean) =>
      setSelectedIds(ids =>
        isSelected ? union(ids, shownIds) : without(ids, ...shownIds),
      ),
    selectNone: () => setSelectedIds([]),
  };
}
