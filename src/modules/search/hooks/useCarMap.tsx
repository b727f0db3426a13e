import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { carName } from '@domain/format';
import type { Point } from '@domain/geo';
import { WIDEST_RADIUS_KM, type Match } from '@domain/search/wish';
import type { MapArea, MapPin } from '@/device/device';
import { areaAround, reachKm } from '@/helpers/mapArea';
import { useFormat } from '@/hooks/useFormat';
import { placeAt } from '@/hooks/useSearchPlan';
import { CentreDot, ClusterPin, PricePin } from '../components/MapPins';
import { useChoices } from './useChoices';
import { useClusters, type Cluster } from './useClusters';
import type { Results } from './useResults';

const LEAST_VIEW_KM = 0.4;
const ROOM_FOR_PINS = 1.25;

/** The map's view and pins, and what the renter has picked on it. */
export function useCarMap(
  { data: matches, coveredKm }: Results,
  centre: Point,
) {
  const { t } = useTranslation('search');
  const format = useFormat();
  const { lookAround } = useChoices();
  const [view, setView] = useState<{ area: MapArea; panned: boolean }>();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [spot, setSpot] = useState<Match[] | null>(null);

  // Until the renter moves it, the map frames whatever has been found.
  const furthestKm = matches?.length
    ? Math.max(LEAST_VIEW_KM, ...matches.map(({ km }) => km))
    : coveredKm;
  const { area, panned } = view ?? {
    area: areaAround(centre, ROOM_FOR_PINS * furthestKm),
    panned: false,
  };

  function carPin({ car, total }: Match): MapPin {
    const amount = format.money(total, car.currency);
    return {
      id: car.id,
      point: car,
      label: `${carName(car)}, ${t('car.total', { amount })}`,
      view: <PricePin price={amount} chosen={car.id === chosenId} />,
      onPress: () => setChosenId(car.id),
    };
  }
  const clusterPin = ({ point, matches: cars, opensAt }: Cluster): MapPin => ({
    id: `${point.lat} ${point.lng}`,
    point,
    label: t('map.cluster', { count: cars.length }),
    view: <ClusterPin count={cars.length} />,
    onPress: () =>
      opensAt ? setView({ area: opensAt, panned }) : setSpot(cars),
  });
  const pins = useClusters(matches, area).flatMap(cluster =>
    cluster.matches.length > 1
      ? clusterPin(cluster)
      : cluster.matches.map(carPin),
  );

  return {
    area,
    panned,
    pins: [
      {
        id: 'centre',
        point: centre,
        label: t('map.centre'),
        view: <CentreDot />,
      },
      ...pins,
    ],
    chosen: matches?.find(({ car }) => car.id === chosenId),
    /** Cars that share one spot, which no zoom can part. */
    spot,
    pan: (to: MapArea) => setView({ area: to, panned: true }),
    unpick() {
      setChosenId(null);
      setSpot(null);
    },
    searchHere() {
      const radiusKm = Math.min(Math.ceil(reachKm(area)), WIDEST_RADIUS_KM);
      lookAround(placeAt(area, t('map.area')), radiusKm);
      setView({ area, panned: false });
      setChosenId(null);
    },
  };
}
