import { StyleSheet } from 'react-native';
import { BrandMark } from '@/components/BrandMark/BrandMark';
import { Column } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';

/** The mark over the name, for a green ground. */
export function Wordmark() {
  return (
    <Column align="center" gap={8}>
      <BrandMark size={72} />
      <Text variant="total" colour="onBrand" style={styles.name}>
        Kerbkey
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { letterSpacing: 4, textTransform: 'uppercase' },
});
