import { useCallback, useState } from 'react';
import type { DeviceProblem } from '@/device/device';
import { useDevice } from '@/providers/outside';

/** Asks the phone where it is. With no point, `problem` says why. */
export function useLocate() {
  const device = useDevice();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<DeviceProblem['problem'] | null>(null);
  const locate = useCallback(async () => {
    setBusy(true);
    const fix = await device.locate();
    setBusy(false);
    setProblem('problem' in fix ? fix.problem : null);
    return 'problem' in fix ? null : fix;
  }, [device]);
  return { locate, busy, problem };
}
