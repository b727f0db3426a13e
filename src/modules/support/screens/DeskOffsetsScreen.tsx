import { useTranslation } from 'react-i18next';
import { latestOffsets } from '@domain/queries/support';
import type { OffsetMonth } from '@domain/records/support';
import { ListRow } from '@/components/ListRow/ListRow';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { ListPage } from '../components/ListPage';

function MonthRow({ item: { id, grams, trips } }: { item: OffsetMonth }) {
  const { t } = useTranslation(['support', 'common']);
  const { number, day } = useFormat();
  return (
    <ListRow
      icon="leaf-outline"
      title={day(`${id}-01`, 'month')}
      detail={t('common:person.trips', { count: trips })}
      aside={
        <Text variant="heading" colour="brandText">
          {t('offsets.kg', { kg: number(grams / 1000) })}
        </Text>
      }
    />
  );
}

export function DeskOffsetsScreen() {
  return <ListPage words="offsets" queryOf={latestOffsets} row={MonthRow} />;
}
