import { useTranslation } from 'react-i18next';
import { InboxButton } from '@/components/InboxButton/InboxButton';
import { Column, Row } from '@/components/Layout/Layout';
import { Headline } from '@/components/Text/Headline';
import { Text } from '@/components/Text/Text';
import { useMe } from '@/hooks/useMe';
import type { Dashboard } from '../hooks/useDashboard';

export function Greeting({ dashboard }: { dashboard: Dashboard | undefined }) {
  const { t } = useTranslation('hosting');
  const me = useMe();
  const { cars = [], active = [] } = dashboard ?? {};
  const summary = [
    cars.length > 0 && t('greeting.cars', { count: cars.length }),
    active.length > 0 && t('greeting.out', { count: active.length }),
  ].filter(Boolean);
  return (
    <Row>
      <Column gap={2} grow>
        <Headline role="heading" colour="onBrand" numberOfLines={2}>
          {t('greeting.hello', { name: me.displayName.split(' ')[0] })}
        </Headline>
        <Text colour="onBrandMuted">
          {summary.join(' · ') || t('greeting.welcome')}
        </Text>
      </Column>
      <InboxButton />
    </Row>
  );
}
