import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Party } from '@domain/records/trips';
import { ListRow } from '@/components/ListRow/ListRow';
import { RowGroup } from '@/components/Section/RowGroup';
import { Segments } from '@/components/Segments/Segments';
import { useRole } from '@/hooks/useMe';
import { useStartAs } from '@/hooks/useStartAs';
import { useLicenceStanding } from '../hooks/useLicenceStanding';

/** The role toggle, and what renting and hosting each need. */
export function RoleRows() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const [role] = useRole();
  const startAs = useStartAs();
  const licence = useLicenceStanding();

  function switchTo(next: Party) {
    if (next !== role) {
      startAs(next);
    }
  }

  return (
    <>
      <Segments<Party>
        label={t('profile.role')}
        options={[
          {
            value: 'renter',
            label: t('common:person.renter'),
            icon: 'car-sport-outline',
          },
          {
            value: 'host',
            label: t('common:person.host'),
            icon: 'key-outline',
          },
        ]}
        value={role}
        onChange={switchTo}
      />
      {role === 'host' && (
        <RowGroup title={t('profile.hosting')}>
          <ListRow
            icon="wallet-outline"
            title={t('profile.payouts')}
            onPress={() => navigation.navigate('Payouts')}
          />
        </RowGroup>
      )}
      <RowGroup title={t('profile.renting')}>
        <ListRow
          icon="id-card-outline"
          tone={licence.standing === 'verified' ? 'brand' : licence.tone}
          title={t('licence.title')}
          detail={licence.label}
          onPress={() => navigation.navigate('Licence')}
        />
        <ListRow
          icon="card-outline"
          title={t('profile.cards')}
          onPress={() => navigation.navigate('Cards')}
        />
        <ListRow
          icon="heart-outline"
          title={t('profile.favourites')}
          onPress={() => navigation.navigate('Favourites')}
        />
      </RowGroup>
    </>
  );
}
