import { portsFrom } from '@dev/stack/addresses';

const {
  KERBKEY_TEST_PORT = 4800,
  KERBKEY_TEST_STACKS = 1,
  JEST_WORKER_ID = 0,
} = process.env;

/** Apart from those of `npm run dev`, so that tests pass while the app runs. */
export const testPorts = (stack = JEST_WORKER_ID % KERBKEY_TEST_STACKS) =>
  portsFrom(Number(KERBKEY_TEST_PORT) + 10 * stack);
