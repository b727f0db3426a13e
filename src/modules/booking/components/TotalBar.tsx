import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button/Button';
import { Column, Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';

type Props = {
  amount: number;
  currency: string;
  caption: string;
  action: ButtonProps;
};

/** A footer with the price on the left and the way on at the right. */
export function TotalBar({ amount, currency, caption, action }: Props) {
  return (
    <Row gap={12} justify="space-between">
      <Column gap={0} aria-live="polite" style={styles.price}>
        <Text variant="total" colour="brandText">
          {useFormat().money(amount, currency)}
        </Text>
        <Text variant="meta" colour="muted">
          {caption}
        </Text>
      </Column>
      <Button {...action} grow style={styles.action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { maxWidth: '60%' },
  action: { maxWidth: 200, paddingHorizontal: 10 },
});
