import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow/ListRow';
import { useOperatorPages } from '../hooks/useOperatorPages';

const icons = {
  terms: 'document-text-outline',
  privacy: 'lock-closed-outline',
} as const;

export function LegalRow({ page }: { page: keyof typeof icons }) {
  const { t } = useTranslation('account');
  const openPage = useOperatorPages();
  return (
    <ListRow
      icon={icons[page]}
      title={t(page)}
      onPress={() => openPage(`${page}Url`)}
    />
  );
}
