import zoneAt from '@photostructure/tz-lookup';
import { useWatch } from 'react-hook-form';
import { getTimeZone } from 'react-native-localize';
import { noop, sortBy } from 'es-toolkit';
import {
  blockPlanRefusal,
  spanOfPlan,
  type BlockPlan,
} from '@domain/listing/blockPlan';
import type { ListingForm } from '@domain/listing/form';
import { useNow } from '@/hooks/useNow';
import type { CarCalendar, Change } from './carCalendar';
import { useListingField } from './useListingField';

const done = async (result: unknown): Change => ({ ok: true, result });

/** The calendar of a car that is not published yet, kept in its form. */
export function useDraftCalendar(): CarCalendar {
  const now = useNow();
  const place = useWatch<ListingForm, 'place'>({ name: 'place' });
  const plans = useListingField('blocks');
  const weeklyUse = useListingField('weeklyUse');
  const turnaround = useListingField('turnaroundMinutes');
  const timezone = place ? zoneAt(place.lat, place.lng) : getTimeZone();
  const blocked = plans.value.map((plan, index) => ({
    ...spanOfPlan(plan, timezone),
    id: String(index),
    reason: 'host' as const,
    editable: true as const,
  }));

  const allBut = (blockId: string) =>
    plans.value.filter((_, index) => String(index) !== blockId);

  async function addTo(others: BlockPlan[], plan: BlockPlan): Change {
    const refusal = blockPlanRefusal(plan, timezone, now);
    return refusal
      ? { ok: false, refusal }
      : done(plans.onChange([...others, plan]));
  }

  return {
    schedule: {
      timezone,
      blocked,
      booked: [],
      dueBack: null,
      weeklyUse: weeklyUse.value,
      turnaroundMinutes: turnaround.value,
    },
    entries: { data: sortBy(blocked, ['start']), refusal: null, retry: noop },
    addBlock: plan => addTo(plans.value, plan),
    moveBlock: (blockId, plan) => addTo(allBut(blockId), plan),
    removeBlock: blockId => done(plans.onChange(allBut(blockId))),
    setRoutine(routine) {
      weeklyUse.onChange(routine.weeklyUse);
      return done(turnaround.onChange(routine.turnaroundMinutes));
    },
  };
}
