import { useState } from 'react';
import { useBackend, useDevice } from '@/providers/outside';
import { endSession } from '@/services/session.service';

/** Works offline too: nothing that fails here keeps a user signed in. */
export function useSignOut() {
  const backend = useBackend();
  const device = useDevice();
  const [busy, setBusy] = useState(false);
  async function run() {
    setBusy(true);
    await device.platformSignIn.forget().catch(device.reportCrash);
    await endSession(backend);
  }
  return { run, busy };
}
