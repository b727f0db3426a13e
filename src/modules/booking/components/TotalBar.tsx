import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button/Button';
import { Column, Row } from '@/components/Layout/Layout';
import { Figure } from '@/components/Price/Figure';
import { Text } from '@/components/Text/Text';

type Props = {
  amount: number;
  currency: string;
  caption: string;
  action: ButtonProps;
};

/** A footer with the price on the left and the way on at the right. */
export function TotalBar({ amount, currency, caption, action }: Props) {
  return (
    <Row wrap style={styles.bar}>
      <Column gap={0} aria-live="polite" style={styles.price}>
        <Figure largest="total" amount={amount} currency={currency} />
        <Text variant="meta" colour="muted">
          {caption}
        </Text>
      </Column>
      <Button {...action} style={styles.action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: 12 },
  price: { flexGrow: 1 },
  // Goes under the price where the two do not fit side by side.
  action: {
    flexGrow: 1,
    minWidth: 130,
    paddingHorizontal: 10,
  },
});
