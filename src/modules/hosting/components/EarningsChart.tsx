import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/theme/theme';
import type { EarningsView } from '../hooks/useEarnings';
import { useMonthName } from '../hooks/useMonths';

const HEIGHT = 132;

/** A bar for each month. A screen reader hears each as its month and amount. */
export function EarningsChart({ view }: { view: EarningsView }) {
  const { t } = useTranslation('hosting');
  const { money } = useFormat();
  const monthName = useMonthName();
  const styles = useStyles();
  const most = Math.max(...view.bars.map(bar => bar.earned));
  return (
    <Column gap={0} role="group" aria-label={t('earnings.chart')}>
      <Text aria-hidden variant="meta" colour="muted">
        {money(most, view.currency)}
      </Text>
      <Row gap={6} style={styles.plot}>
        {view.bars.map(({ month, earned }) => {
          const isChosen = month === view.month;
          const isLit = earned > 0 && (isChosen || !view.month);
          return (
            <Column
              key={month}
              gap={6}
              grow
              accessible
              role="img"
              aria-label={`${monthName(month)}: ${money(
                earned,
                view.currency,
              )}`}
            >
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    isLit && styles.lit,
                    { height: (HEIGHT * earned) / (most || 1) },
                  ]}
                />
              </View>
              <Text
                variant={isChosen ? 'metaStrong' : 'meta'}
                colour={isChosen ? 'brandText' : 'muted'}
                maxFontSizeMultiplier={1.2}
                centred
              >
                {monthName(month, 'shortMonth').charAt(0).toUpperCase()}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  plot: { borderTopWidth: 1, borderTopColor: palette.line },
  track: { height: HEIGHT, justifyContent: 'flex-end' },
  bar: {
    minHeight: 2,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: palette.fieldLine,
  },
  lit: { backgroundColor: palette.brandText },
}));
