import { useTranslation } from 'react-i18next';
import type { Booking, Party } from '@domain/records/trips';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Column } from '@/components/Layout/Layout';
import { Loaded } from '@/components/Loaded/Loaded';
import { AmountLine } from '@/components/Price/AmountLine';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';
import { useReceipt } from '../hooks/useReceipt';

export function Receipt({
  booking,
  party,
}: {
  booking: Booking;
  party: Party;
}) {
  const { t } = useTranslation('trips');
  const source = useReceipt(booking, party);
  const { currency } = booking;
  return (
    <Section quiet title={t('receipt.title')}>
      <Card>
        <Loaded source={source}>
          {receipt =>
            receipt.lines.length === 0 ? (
              <Text colour="muted">{t('receipt.none')}</Text>
            ) : (
              <>
                <Column gap={2}>
                  <Text variant="heading">{receipt.car}</Text>
                  <Text variant="meta" colour="muted" selectable>
                    {receipt.facts.join('\n')}
                  </Text>
                </Column>
                {receipt.lines.map(({ id, ...line }) => (
                  <AmountLine key={id} {...line} currency={currency} />
                ))}
                <AmountLine isSum {...receipt.sum} currency={currency} />
                <Button
                  kind="outline"
                  small
                  icon="share-outline"
                  label={t('receipt.share')}
                  onPress={() => source.share(receipt)}
                />
              </>
            )
          }
        </Loaded>
      </Card>
    </Section>
  );
}
