import { latestLog } from '@domain/queries/support';
import { ListPage } from '../components/ListPage';
import { LogRow } from '../components/LogRow';

export function DeskLogScreen() {
  return <ListPage words="log" queryOf={latestLog} row={LogRow} />;
}
