import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripToEnd } from '@domain/api/erasure';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';
import { useAnswer } from '@/hooks/useAnswer';
import { useBackend, useDevice } from '@/providers/outside';
import { endSession } from '@/services/session.service';

export function useDeletion() {
  const { t } = useTranslation('erasure');
  const backend = useBackend();
  const device = useDevice();
  const preview = useAnswer('account.previewDeletion', {});
  const { run, busy, refusal } = useAction('account.delete');
  // Fixed at the tap, so that a preview arriving under the sheet changes nothing.
  const [agreed, setAgreed] = useState<TripToEnd[] | null>(null);

  async function confirm(trips: TripToEnd[]) {
    const shown = trips.map(trip => pick(trip, ['id', 'refund']));
    const outcome = await run({ shown });
    // The repeat of a request that went through finds nobody signed in.
    if (outcome.ok || outcome.refusal.code === 'signedOut') {
      toast(t('done'));
      await device.platformSignIn.forget().catch(device.reportCrash);
      await endSession(backend);
    } else {
      setAgreed(null);
      preview.retry();
    }
  }

  return { preview, agreed, setAgreed, confirm, busy, refusal };
}
