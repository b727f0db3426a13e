import { availableParallelism } from 'node:os';
import concurrently from 'concurrently';
import { clamp, range } from 'es-toolkit';
import {
  checkPrerequisites,
  exitWith,
  findChromium,
  SetUpProblem,
} from '@dev/stack/prerequisites';
import { startStack, stopStacks } from '@dev/stack/stack';
import { testPorts } from './ports';

const cores = availableParallelism();
const stacks = range(clamp(cores, 2, 4)).map(testPorts);

async function run(commands) {
  const env = { KERBKEY_TEST_STACKS: stacks.length };
  const named = Object.entries(commands).map(([name, command]) => ({
    name,
    command,
    env,
  }));
  await concurrently(named, {
    group: true,
    raw: named.length === 1,
    maxProcesses: cores,
  }).result.catch(ends => {
    const failed = ends
      .filter(end => end.exitCode !== 0)
      .map(end => end.command.name);
    throw new SetUpProblem(`Failed: ${failed.join(', ')}`);
  });
}

async function main() {
  findChromium();
  await Promise.all(stacks.map(checkPrerequisites));
  await run({
    bundles: 'tsx test/phone/bundles.ts',
    types: 'npm run --silent types',
    lint: 'npm run --silent lint',
    unused: 'knip',
    format: 'prettier --check .',
  });
  // On a new machine the first downloads the emulator that they all run.
  const [first, ...others] = stacks;
  await startStack(first.page);
  await Promise.all(others.map(ports => startStack(ports.page)));
  await run({ tests: `jest --maxWorkers=${stacks.length}` });
  await run({
    journeys: `playwright test --project=journeys --workers=${stacks.length}`,
  });
}

main()
  .finally(stopStacks)
  .then(() => process.exit(0), exitWith);
