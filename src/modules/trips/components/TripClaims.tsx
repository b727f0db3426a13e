import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { claimsOfTrip } from '@domain/queries/core';
import type { Booking } from '@domain/records/trips';
import { RuledCard } from '@/components/Card/Card';
import { claimIcons, stageTones } from '@/components/Claim/ClaimBadge';
import { ListRow } from '@/components/ListRow/ListRow';
import { Loaded } from '@/components/Loaded/Loaded';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useList } from '@/hooks/useRecords';

export function TripClaims({ booking }: { booking: Booking }) {
  const { t } = useTranslation(['trips', 'claims']);
  const navigation = useNavigation();
  const format = useFormat();
  const me = useMe();
  const mayHaveAny = booking.lateHours > 0 || booking.completedAt !== null;
  const source = useList(mayHaveAny ? claimsOfTrip(booking.id, me.id) : null, {
    keep: true,
  });
  if (!source.data?.length && booking.openClaimIds.length === 0) {
    return null;
  }
  return (
    <Section quiet title={t('detail.claims')}>
      <Loaded source={source}>
        {claims => (
          <RuledCard>
            {claims.map(({ id, type, stage, dueAt, amount, currency }) => (
              <ListRow
                key={id}
                icon={claimIcons[type]}
                tone={stageTones[stage]}
                title={t(`claims:titles.${type}`)}
                detail={
                  dueAt === null
                    ? t(`claims:stages.${stage}`)
                    : t('detail.claimUntil', {
                        stage: t(`claims:stages.${stage}`),
                        time: format.time(
                          dueAt,
                          booking.timezone,
                          'shortMoment',
                        ),
                      })
                }
                aside={
                  <Text variant="heading">
                    {format.money(amount, currency)}
                  </Text>
                }
                onPress={() => navigation.navigate('Claim', { claimId: id })}
              />
            ))}
          </RuledCard>
        )}
      </Loaded>
    </Section>
  );
}
