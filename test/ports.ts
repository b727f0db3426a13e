import { portsFrom } from '@dev/stack/addresses';

/** Apart from those of `npm run dev`, so that tests pass while the app runs. */
export const testPorts = (stack = 0) =>
  portsFrom(Number(process.env.KERBKEY_TEST_PORT ?? 4800) + 10 * stack);
