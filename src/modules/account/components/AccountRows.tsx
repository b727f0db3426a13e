import { useNavigation } from '@react-navigation/native';
import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PersonalDetails } from '@domain/api/account';
import { ListRow } from '@/components/ListRow/ListRow';
import { RowGroup } from '@/components/Section/RowGroup';
import { useMe } from '@/hooks/useMe';
import { DetailSheet } from './DetailSheet';

export function AccountRows() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { id, displayName, phone } = useMe();
  const details = { displayName, phone: formatIncompletePhoneNumber(phone) };
  const [editing, setEditing] = useState<keyof PersonalDetails | null>(null);
  return (
    <>
      <RowGroup title={t('profile.account')}>
        <ListRow
          icon="person-outline"
          title={t('details.displayName')}
          detail={details.displayName}
          onPress={() => setEditing('displayName')}
        />
        <ListRow
          icon="call-outline"
          title={t('details.phone')}
          detail={details.phone}
          onPress={() => setEditing('phone')}
        />
        <ListRow
          icon="eye-outline"
          title={t('profile.publicPage')}
          onPress={() => navigation.navigate('Person', { userId: id })}
        />
      </RowGroup>
      {editing && (
        <DetailSheet
          details={details}
          name={editing}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
