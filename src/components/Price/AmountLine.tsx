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
      <Column gap={0} grow>
        <Text variant={isSum ? 'heading' : 'body'}>{label}</Text>
        {!!detail && (
          <Text variant="meta" colour="muted">
            {detail}
          </Text>
        )}
      </Column>
      {isSum ? (
        <Figure largest="total" amount={amount} currency={currency} />
      ) : (
        <Text variant="row">{money}</Text>
      )}
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  sum: { paddingTop: 12, borderTopWidth: 1, borderTopColor: palette.line },
}));
