import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '@domain/geo';
import { noFilters, USUAL_RADIUS_KM, type Wish } from '@domain/search/wish';
import { soonestBookable } from '@domain/search/times';
import type { Span } from '@domain/time';
import { useOpenCar } from '@/hooks/useCar';
import { useFormat } from '@/hooks/useFormat';
import { useMatches } from '@/hooks/useMatches';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { placeAt, useSearchTimes } from '@/hooks/useSearchPlan';
import { useSpanText } from '@/hooks/useSpanText';
import { Callout } from '../Callout/Callout';
import { Column } from '../Layout/Layout';
import { Loaded } from '../Loaded/Loaded';
import { Text } from '../Text/Text';
import { LookFurther } from './LookFurther';
import { MatchRow } from './MatchRow';

const SHOWN = 4;

type Props = { around: Point; times: Span; exceptId: string };

/** The nearest cars that could stand in for one that fell through. */
export function NearbyCars({ around: { lat, lng }, times, exceptId }: Props) {
  const { t } = useTranslation('search');
  const format = useFormat();
  const openCar = useOpenCar();
  const [, chooseTimes] = useSearchTimes();
  const { id: myId, blockedIds } = useMe();
  const [radiusKm, setRadiusKm] = useState(USUAL_RADIUS_KM);
  const { start, end } = soonestBookable(times, useNow());
  const wish = useMemo<Wish>(
    () => ({
      centre: { lat, lng },
      radiusKm,
      times: { start, end },
      type: null,
      filters: noFilters,
      blockedIds: [...blockedIds, myId],
    }),
    [lat, lng, radiusKm, start, end, blockedIds, myId],
  );
  const found = useMatches(wish, SHOWN + 1);
  const others = found.data?.filter(({ car }) => car.id !== exceptId);
  const timesText = useSpanText(wish.times, placeAt(wish.centre).timezone);

  const none = (
    <>
      {!found.hasMore && (
        <Text colour="muted">
          {t('nearby.none', { distance: format.distance(radiusKm) })}
        </Text>
      )}
      <LookFurther found={found} radiusKm={radiusKm} onWiden={setRadiusKm} />
    </>
  );
  return (
    <Column>
      {start !== times.start && (
        <Callout
          tone="waiting"
          icon="time-outline"
          text={t('nearby.later', { times: timesText })}
        />
      )}
      <Loaded source={{ ...found, data: others }}>
        {matches =>
          matches.length === 0
            ? none
            : matches.slice(0, SHOWN).map(match => (
                <MatchRow
                  key={match.car.id}
                  {...match}
                  onPress={() => {
                    chooseTimes(wish.times);
                    openCar(match.car);
                  }}
                />
              ))
        }
      </Loaded>
    </Column>
  );
}
