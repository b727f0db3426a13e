import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isDropped } from '@domain/claims/claim';
import type { Claim } from '@domain/records/claims';
import type { Party } from '@domain/records/trips';
import { RuledCard } from '@/components/Card/Card';
import { ListRow } from '@/components/ListRow/ListRow';

export function ClaimHelp({ claim, party }: { claim: Claim; party: Party }) {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();
  const trip = { bookingId: claim.bookingId };
  const mayBeWaived =
    party === 'renter' && claim.type === 'late' && !isDropped(claim);
  return (
    <RuledCard>
      <ListRow
        icon="chatbubble-outline"
        title={t(party === 'host' ? 'help.messageRenter' : 'help.messageHost')}
        onPress={() => navigation.navigate('Thread', trip)}
      />
      <ListRow
        icon="help-buoy-outline"
        title={t(mayBeWaived ? 'help.askToWaive' : 'help.ask')}
        onPress={() => navigation.navigate('AskSupport', trip)}
      />
      <ListRow
        icon="receipt-outline"
        title={t('help.record')}
        onPress={() => navigation.navigate('TripRecord', trip)}
      />
    </RuledCard>
  );
}
