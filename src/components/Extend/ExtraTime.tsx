import { useTranslation } from 'react-i18next';
import { DAY, HOUR } from '@domain/time';
import { useFormat } from '@/hooks/useFormat';
import { RuledCard } from '../Card/Card';
import { Stepper } from '../Stepper/Stepper';

type Props = {
  extra: number;
  least: number;
  most: number;
  onChange(extra: number): void;
};

/** A length of time, as whole days and the hours left over. */
export function ExtraTime({ extra, least, most, onChange }: Props) {
  const { t } = useTranslation(['trips', 'common']);
  const format = useFormat();
  const days = Math.floor(extra / DAY);
  const rest = extra % DAY;
  return (
    <RuledCard>
      <Stepper
        label={t('extend.hours')}
        value={rest}
        least={days > 0 ? 0 : least}
        most={Math.min(DAY, most - days * DAY)}
        step={HOUR}
        show={length =>
          length
            ? format.duration(length)
            : t('common:units.hours', { count: 0 })
        }
        onChange={length => onChange(days * DAY + length)}
      />
      {most >= DAY && (
        <Stepper
          label={t('extend.days')}
          value={days}
          least={0}
          most={Math.floor(most / DAY)}
          onChange={count => onChange(count * DAY + rest)}
        />
      )}
    </RuledCard>
  );
}
