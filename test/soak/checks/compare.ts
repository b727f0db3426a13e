import { groupBy, isEqual, memoize } from 'es-toolkit';

/** Makes the check that a stored value is the one worked out here. */
export const comparing =
  ({ journal }) =>
  (what, id, found, expected) => {
    // Through JSON, so that -0 is 0 and an absent field is an undefined one.
    const [is, shouldBe] = [found, expected].map(value =>
      JSON.stringify(value ?? null),
    );
    if (is !== shouldBe && !isEqual(JSON.parse(is), JSON.parse(shouldBe))) {
      journal.violate(`Wrong ${what}`, [id], `is ${is}, should be ${shouldBe}`);
    }
  };

/** Looks up the items that have a value in a field. */
export function indexBy(items, field) {
  const groups = groupBy(items, item => item[field]);
  return value => groups[value] ?? [];
}

/** Sums by key, leaving out what comes to nothing. */
export function totals(pairs) {
  const sums = new Map();
  pairs.forEach(([key, amount]) =>
    sums.set(key, (sums.get(key) ?? 0) + amount),
  );
  return Object.fromEntries([...sums].filter(([, sum]) => sum !== 0));
}

const calendarOf = memoize(timeZone => {
  const { format } = new Intl.DateTimeFormat('sv', { timeZone });
  return memoize(format);
});

export const localDay = (time, zone) => calendarOf(zone)(time);
export const localMonth = (time, zone) => localDay(time, zone).slice(0, 7);
