import { queues } from '@domain/support/queues';
import type { ScreenProps } from '@/navigation/routes';
import { ListPage } from '../components/ListPage';
import { CaseRow, ClaimRow, LicenceRow } from '../components/rows';
import { JobRow, PayoutRow } from '../components/stuckRows';

export function DeskQueueScreen({ route }: ScreenProps<'DeskQueue'>) {
  const { queue } = route.params;
  const words = `queues.${queue}` as const;
  switch (queue) {
    case 'licences':
      return (
        <ListPage words={words} queryOf={queues[queue]} row={LicenceRow} />
      );
    case 'claims':
    case 'declinedClaims':
      return <ListPage words={words} queryOf={queues[queue]} row={ClaimRow} />;
    case 'jobs':
      return <ListPage words={words} queryOf={queues[queue]} row={JobRow} />;
    case 'payouts':
      return <ListPage words={words} queryOf={queues[queue]} row={PayoutRow} />;
    default:
      return <ListPage words={words} queryOf={queues[queue]} row={CaseRow} />;
  }
}
