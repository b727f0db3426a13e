import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sortBy } from 'es-toolkit';
import { pendingAmounts } from '@domain/earnings/earning';
import { oneMonth } from '@domain/earnings/periods';
import { earningMonthsOf } from '@domain/queries/hosting';
import { Tappable } from '@/components/Button/Tappable';
import { Icon, type IconName } from '@/components/Icon/Icon';
import { Row } from '@/components/Layout/Layout';
import { Section } from '@/components/Section/Section';
import { Headline } from '@/components/Text/Headline';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useList } from '@/hooks/useRecords';
import { radius } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/theme';
import type { Dashboard } from '../hooks/useDashboard';
import { useThisMonth } from '../hooks/useMonths';

type TileProps = {
  label: string;
  figures: string[];
  icon: IconName;
  tone: Tone;
  opens: 'Earnings' | 'Payouts';
};

function Tile({ label, figures, icon, tone, opens }: TileProps) {
  const navigation = useNavigation();
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <Tappable
      aria-label={`${label}: ${figures.join(', ')}`}
      onPress={() => navigation.navigate(opens)}
      style={[styles.tile, { backgroundColor }]}
    >
      <Row justify="space-between" style={styles.icons}>
        <Icon name={icon} tone={tone} />
        <Icon name="chevron-forward" size={16} tone={tone} />
      </Row>
      {figures.map(figure => (
        <Headline key={figure} largest="total" tone={tone}>
          {figure}
        </Headline>
      ))}
      <Text variant="metaStrong" tone={tone}>
        {label}
      </Text>
    </Tappable>
  );
}

export function MoneyTiles({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation('hosting');
  const { money } = useFormat();
  const { cars, balance } = dashboard;
  const { data: months } = useList(
    earningMonthsOf(useMe().id, oneMonth(useThisMonth())),
    { keep: true },
  );
  const usual = cars[0]?.currency ?? Object.keys(balance?.pending ?? {})[0];
  const orZero = (figures: string[]) =>
    figures.length === 0 && usual ? [money(0, usual)] : figures;

  const earned = months
    ? orZero(
        sortBy(months, ['currency'])
          .filter(each => each.earned > 0)
          .map(each => money(each.earned, each.currency)),
      )
    : ['…'];
  const pending = orZero(
    pendingAmounts(balance).map(each => money(each.amount, each.currency)),
  );
  return (
    <Section title={t('money.title')}>
      <Row gap={10} align="stretch" wrap>
        <Tile
          label={t('money.thisMonth')}
          figures={earned}
          icon="stats-chart-outline"
          tone="brand"
          opens="Earnings"
        />
        <Tile
          label={t('money.pending')}
          figures={pending}
          icon="wallet-outline"
          tone="waiting"
          opens="Payouts"
        />
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    // Side by side, until a long figure needs the whole row.
    minWidth: '48%',
    justifyContent: 'flex-start',
    padding: 14,
    borderRadius: radius.large,
  },
  icons: { marginBottom: 8 },
});
