import { useState } from 'react';
import {
  activeTripsOfHost,
  activeTripsOfRenter,
  pastTripsOfHost,
  pastTripsOfRenter,
  upcomingTripsOfHost,
  upcomingTripsOfRenter,
} from '@domain/queries/trips';
import type { Party } from '@domain/records/trips';
import { useMe } from '@/hooks/useMe';
import { usePagedList } from '@/hooks/useRecords';

export const groupNames = ['upcoming', 'active', 'past'] as const;
type GroupName = (typeof groupNames)[number];

const queries = {
  upcoming: { renter: upcomingTripsOfRenter, host: upcomingTripsOfHost },
  active: { renter: activeTripsOfRenter, host: activeTripsOfHost },
  past: { renter: pastTripsOfRenter, host: pastTripsOfHost },
};

/** A first page, so that the reads stay the same however long the history is. */
export function useTripGroup(name: GroupName, role: Party) {
  const { id } = useMe();
  return usePagedList(limit => queries[name][role](id, limit), {
    first: 10,
    keep: true,
  });
}

/** The three lists, and which is showing: the user's choice, else the most pressing. */
export function useTripGroups(role: Party) {
  const groups = {
    upcoming: useTripGroup('upcoming', role),
    active: useTripGroup('active', role),
    past: useTripGroup('past', role),
  };
  const pressing: GroupName = groups.active.data?.length
    ? 'active'
    : 'upcoming';
  // A choice lapses when a trip starts or ends, so the list follows the trip.
  const [choice, setChoice] = useState<{ name: GroupName; over: GroupName }>();
  if (choice && choice.over !== pressing) {
    setChoice(undefined);
  }
  return {
    groups,
    showing: choice?.name ?? pressing,
    show: (name: GroupName) => setChoice({ name, over: pressing }),
  };
}
