import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Claim } from '@domain/records/claims';
import { RuledCard } from '@/components/Card/Card';
import { claimIcons, stageTones } from '@/components/Claim/ClaimBadge';
import { ListRow } from '@/components/ListRow/ListRow';
import { useFormat } from '@/hooks/useFormat';

export function ClaimLinks({ claims }: { claims: Claim[] }) {
  const { t } = useTranslation('claims');
  const format = useFormat();
  const navigation = useNavigation();
  return (
    claims.length > 0 && (
      <RuledCard>
        {claims.map(({ id, type, stage, amount, currency }) => (
          <ListRow
            key={id}
            icon={claimIcons[type]}
            tone={stageTones[stage]}
            title={`${t(`titles.${type}`)} · ${format.money(amount, currency)}`}
            detail={t(`stages.${stage}`)}
            onPress={() => navigation.navigate('Claim', { claimId: id })}
          />
        ))}
      </RuledCard>
    )
  );
}
