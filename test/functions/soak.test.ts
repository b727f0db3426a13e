import { runSoak } from '../soak/soak';

test('a short soak under faults breaks no rule', async () => {
  const { violations, faults, states } = await runSoak({ seed: 1, steps: 300 });
  expect(violations).toEqual([]);
  expect(states['trip checkedOut']).toBeGreaterThan(0);
  expect(states['payout paid at once']).toBeGreaterThan(0);
  expect(faults.functionDied).toBeGreaterThan(0);
  expect(faults.replyLost).toBeGreaterThan(0);
});
