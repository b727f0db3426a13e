import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow/ListRow';
import { RowGroup } from '@/components/Section/RowGroup';

const effects = [
  ['erased', 'trash-outline'],
  ['held', 'time-outline'],
  ['kept', 'people-outline'],
  ['barred', 'shield-outline'],
] as const;

export function Effects() {
  const { t } = useTranslation('erasure');
  return (
    <RowGroup title={t('effects.title')}>
      {effects.map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          tone="done"
          title={t(`effects.${name}.title`)}
          detail={t(`effects.${name}.text`)}
        />
      ))}
    </RowGroup>
  );
}
