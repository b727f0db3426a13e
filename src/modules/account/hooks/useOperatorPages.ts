import type { OutputOf } from '@domain/api';
import { toast } from '@/helpers/toast';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useFormat } from '@/hooks/useFormat';
import { useTask } from '@/hooks/useTask';
import { useDevice } from '@/providers/outside';
import { useAppDispatch } from '@/store/hooks';
import { perform } from '@/store/outside';

type Page = keyof OutputOf<'app.status'> & `${string}Url`;

/** Gives a function that opens one of the addresses that the operator set. */
export function useOperatorPages() {
  const device = useDevice();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const known = useAppStatus().data;
  const opening = useTask(async (page: Page) => {
    const status = known ?? (await dispatch(perform('app.status', {})));
    await device.openUrl(status[page]);
  });
  return async (page: Page) => {
    const outcome = await opening.run(page);
    if (!outcome.ok) {
      toast(format.refusal(outcome.refusal), 'error');
    }
  };
}
