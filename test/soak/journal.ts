const STEPS_SHOWN = 20;

function describeEntry({ step, at, actor, name, input, outcome, faults }) {
  const time = new Date(at).toISOString().slice(5, 19).replace('T', ' ');
  return [
    `  #${step} ${time} ${actor ?? 'server'} ${name}`,
    input && JSON.stringify(input).slice(0, 160),
    `→ ${outcome}`,
    faults.length > 0 && `[${faults.join(', ')}]`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** What happened, how often, and what must not have. */
export function createJournal(now, print) {
  const entries = [];
  const violations = new Map();
  const tallies = { moves: {}, faults: {}, states: {} };

  function begin(step, actor, name, input?) {
    const entry = {
      step,
      actor,
      name,
      input,
      at: now(),
      outcome: 'under way',
      faults: [],
      touched: new Set(Object.values(input ?? {})),
    };
    entries.push(entry);
    return entry;
  }

  /** Reports a broken rule once for each subject, with the steps that touched it. */
  function violate(rule, subjectIds, detail = '') {
    const title = `${rule}: ${subjectIds.join(', ')}`;
    if (violations.has(title)) {
      return;
    }
    const steps = entries
      .filter(({ touched }) => subjectIds.some(id => touched.has(id)))
      .slice(-STEPS_SHOWN)
      .map(describeEntry);
    const text = [`VIOLATION ${title} ${detail}`, ...steps].join('\n');
    violations.set(title, text);
    print(text);
  }

  const addOne = (tally, name) => (tally[name] = (tally[name] ?? 0) + 1);
  const count = (table, name) => addOne(tallies[table], name);
  const countMove = (name, outcome) =>
    addOne((tallies.moves[name] ??= {}), outcome);

  return { begin, violate, count, countMove, violations, tallies };
}
