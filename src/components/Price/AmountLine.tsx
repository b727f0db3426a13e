import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/theme/theme';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Figure } from './Figure';

type Props = {
  label: string;
  detail?: string;
  amount: number;
  currency: string;
  /** The sum of the lines above it: ruled off, and in heavy green. */
  isSum?: boolean;
};

export function AmountLine({ label, detail, amount, currency, isSum }: Props) {
  const styles = useStyles();
  const money = useFormat().money(amount, currency);
  return (
    <Row
      gap={12}
      align={detail ? 'flex-start' : 'center'}
      accessible
      role="group"
      aria-label={`${label}: ${money}`}
      accessibilityHint={detail}
      style={isSum && styles.sum}
    >
      <Column gap={0} grow={!isSum} style={styles.words}>
        <Text variant={isSum ? 'heading' : 'body'}>{label}</Text>
        {!!detail && (
          <Text variant="meta" colour="muted">
            {detail}
          </Text>
        )}
      </Column>
      {isSum ? (
        <Figure
          largest="total"
          amount={amount}
          currency={currency}
          style={styles.figure}
        />
      ) : (
        <Text variant="row">{money}</Text>
      )}
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  // Its large figure goes under the label where the two do not fit side by side.
  sum: {
    flexWrap: 'wrap',
    rowGap: 0,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  words: { maxWidth: '100%' },
  figure: { marginLeft: 'auto' },
}));
