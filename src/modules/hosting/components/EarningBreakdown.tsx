import { useTranslation } from 'react-i18next';
import { totalOf } from '@domain/earnings/lines';
import { earningParts, type EarningLines } from '@domain/records/earnings';
import { AmountLine } from '@/components/Price/AmountLine';

type Props = { lines: EarningLines; currency: string; sumLabel: string };

export function EarningBreakdown({ lines, currency, sumLabel }: Props) {
  const { t } = useTranslation('hosting');
  return (
    <>
      {earningParts
        .filter(part => lines[part] !== 0)
        .map(part => (
          <AmountLine
            key={part}
            label={t(`parts.${part}`)}
            amount={lines[part]}
            currency={currency}
          />
        ))}
      <AmountLine
        isSum
        label={sumLabel}
        amount={totalOf(lines)}
        currency={currency}
      />
    </>
  );
}
