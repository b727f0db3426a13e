import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Claim } from '@domain/records/claims';
import { useFormat } from '@/hooks/useFormat';
import { RuledCard } from '../Card/Card';
import { ListRow } from '../ListRow/ListRow';
import { Text } from '../Text/Text';
import { claimIcons, stageTones } from './ClaimBadge';

type Props = { claims: Claim[]; zone: string };

/** A trip's claims, each with its amount, its stage and any deadline. */
export function ClaimLinks({ claims, zone }: Props) {
  const { t } = useTranslation('claims');
  const { money, time } = useFormat();
  const navigation = useNavigation();
  const standing = ({ stage, dueAt }: Claim) =>
    dueAt === null
      ? t(`stages.${stage}`)
      : t('stageUntil', {
          stage: t(`stages.${stage}`),
          time: time(dueAt, zone, 'shortMoment'),
        });
  return (
    claims.length > 0 && (
      <RuledCard>
        {claims.map(claim => (
          <ListRow
            key={claim.id}
            icon={claimIcons[claim.type]}
            tone={stageTones[claim.stage]}
            title={t(`titles.${claim.type}`)}
            detail={standing(claim)}
            tag={
              <Text variant="heading">
                {money(claim.amount, claim.currency)}
              </Text>
            }
            onPress={() => navigation.navigate('Claim', { claimId: claim.id })}
          />
        ))}
      </RuledCard>
    )
  );
}
