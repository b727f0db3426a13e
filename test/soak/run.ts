import { parseArgs } from 'node:util';
import { sumBy } from 'es-toolkit';
import Joi from 'joi';
import { runSoak } from './soak';

const options = Joi.object({
  seed: Joi.number().integer().min(0).max(1_000_000).default(1),
  steps: Joi.number().integer().min(1).max(50_000).default(1000),
});

const row = (name, cells, note = '') =>
  `${name.padEnd(30)}${cells
    .map(cell => String(cell).padStart(9))
    .join('')}  ${note}`.trimEnd();

function moveRow([name, { accepted = 0, died = 0, ...refusals }]) {
  const reasons = Object.entries(refusals).sort((a, b) => b[1] - a[1]);
  const commonest = reasons.slice(0, 3).map(reason => reason.join(' '));
  const refused = sumBy(reasons, ([, times]) => times);
  return row(name, [accepted, refused, died], commonest.join(', '));
}

const tallyRows = (title, tally) => [
  '',
  row(title, ['times']),
  ...Object.keys(tally)
    .sort()
    .map(name => row(name, [tally[name]])),
];

async function main() {
  const { values } = parseArgs({
    options: { seed: { type: 'string' }, steps: { type: 'string' } },
  });
  const { seed, steps } = await options.validateAsync({ ...values });
  const began = performance.now();
  const { moves, faults, states, violations } = await runSoak({
    seed,
    steps,
    print: console.log,
  });
  const seconds = (performance.now() - began) / 1000;
  const lines = [
    '',
    row('Move', ['accepted', 'refused', 'died'], 'commonest refusals'),
    ...Object.entries(moves).map(moveRow),
    ...tallyRows('Fault', faults),
    ...tallyRows('Outcome', states),
    '',
    `Seed ${seed} took ${seconds.toFixed(0)} s, ${(steps / seconds).toFixed(
      1,
    )} steps a second`,
    `${steps} steps, ${violations.length} violations`,
  ];
  console.log(lines.join('\n'));
  process.exitCode = violations.length > 0 ? 1 : 0;
}

main().catch(error => {
  console.error(error.message);
  process.exit(2);
});
