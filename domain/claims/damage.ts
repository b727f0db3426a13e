import type { DamageMark } from '../records/claims';

/** A mark's `until` before its repair: a number, so that one range query serves. */
export const UNREPAIRED = Number.MAX_SAFE_INTEGER;

export const isRepaired = ({ until }: DamageMark) => until !== UNREPAIRED;
