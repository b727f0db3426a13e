import type { Schedule } from '@domain/availability';
import type { BlockPlan } from '@domain/listing/blockPlan';
import type { Block, Routine } from '@domain/records/cars';
import type { Loadable } from '@/hooks/loadable';
import type { Outcome } from '@/hooks/useTask';

export type CalendarEntry = Omit<Block, 'vehicleId' | 'hostId'>;
export type Change = Promise<Outcome<unknown>>;

/** A car's schedule and the ways to change it, on the server or in a draft. */
export type CarCalendar = {
  schedule: Schedule;
  /** Trips and blocks, soonest first. */
  entries: Loadable<CalendarEntry[]>;
  addBlock(plan: BlockPlan): Change;
  moveBlock(blockId: string, plan: BlockPlan): Change;
  removeBlock(blockId: string): Change;
  setRoutine(routine: Routine): Change;
};
