import { useTranslation } from 'react-i18next';
import { isRepaired } from '@domain/claims/damage';
import { damageOfCar } from '@domain/queries/claims';
import type { Vehicle } from '@domain/records/cars';
import type { DamageMark } from '@domain/records/claims';
import { Badge } from '@/components/Badge/Badge';
import { RuledCard } from '@/components/Card/Card';
import { MarkEntry } from '@/components/Evidence/MarkEntry';
import { Row } from '@/components/Layout/Layout';
import { Loaded } from '@/components/Loaded/Loaded';
import { ShowMore } from '@/components/Loaded/ShowMore';
import { PrivatePhoto } from '@/components/Photo/Photo';
import { Section } from '@/components/Section/Section';
import { ConfirmButton } from '@/components/Sheet/ConfirmButton';
import { Text } from '@/components/Text/Text';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { usePagedList } from '@/hooks/useRecords';

function Repair({ mark, zone }: { mark: DamageMark; zone: string }) {
  const { t } = useTranslation('claims');
  const format = useFormat();
  const { run, busy, refusal } = useAction('damage.repair');
  if (isRepaired(mark)) {
    const date = format.time(mark.until, zone, 'fullDate');
    return (
      <Badge tone="good" icon="checkmark" label={t('repair.done', { date })} />
    );
  }
  return (
    <ConfirmButton
      opener={{
        kind: 'outline',
        small: true,
        label: t('repair.open'),
        spokenLabel: `${t('repair.open')}: ${mark.note}`,
      }}
      title={t('repair.title')}
      text={t('repair.text')}
      confirm={{
        label: t('repair.confirm'),
        busy,
        onPress: () => run({ markId: mark.id }),
      }}
      refusal={refusal}
    />
  );
}

/** The host's own list of a car's damage, standing and repaired. */
export function CarDamage({ car }: { car: Vehicle }) {
  const { t } = useTranslation('claims');
  const list = usePagedList(limit => damageOfCar(car.id, car.hostId, limit), {
    first: 5,
  });
  return (
    <Section title={t('damage.known')} icon="shield-checkmark-outline">
      <Loaded source={list}>
        {marks =>
          marks.length === 0 ? (
            <Text colour="muted">{t('condition.noMarks')}</Text>
          ) : (
            <RuledCard>
              {marks.map(mark => (
                <MarkEntry
                  key={mark.id}
                  mark={mark}
                  zone={car.timezone}
                  renderPhoto={frame => (
                    <PrivatePhoto photoUrl={mark.photoUrl} {...frame} />
                  )}
                >
                  <Row>
                    <Repair mark={mark} zone={car.timezone} />
                  </Row>
                </MarkEntry>
              ))}
            </RuledCard>
          )
        }
      </Loaded>
      <ShowMore list={list} />
    </Section>
  );
}
