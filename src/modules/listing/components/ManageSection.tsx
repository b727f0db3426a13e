import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '@domain/records/cars';
import { Button } from '@/components/Button/Button';
import { RuledCard } from '@/components/Card/Card';
import { CarStatusToggle } from '@/components/HostCar/CarStatusToggle';
import { ListRow } from '@/components/ListRow/ListRow';
import { Section } from '@/components/Section/Section';
import { DeleteCarSheet } from './DeleteCarSheet';

type Props = { car: Vehicle; onDeleted(): void };

export function ManageSection({ car, onDeleted }: Props) {
  const { t } = useTranslation('listing');
  const navigation = useNavigation();
  const [deleting, setDeleting] = useState(false);
  return (
    <Section ruled icon="settings-outline" title={t('manage.title')}>
      <RuledCard>
        <ListRow
          icon="eye-outline"
          title={t('manage.listed')}
          detail={t('manage.listedDetail')}
          aside={<CarStatusToggle car={car} />}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('manage.condition')}
          detail={t('manage.conditionDetail')}
          onPress={() =>
            navigation.navigate('Condition', { vehicleId: car.id })
          }
        />
        <ListRow
          icon="copy-outline"
          title={t('manage.copy')}
          detail={t('manage.copyDetail')}
          onPress={() =>
            navigation.dispatch(
              StackActions.push('ListingEditor', { copyOf: car.id }),
            )
          }
        />
      </RuledCard>
      <Button
        kind="danger"
        label={t('remove.open')}
        onPress={() => setDeleting(true)}
      />
      {deleting && (
        <DeleteCarSheet
          car={car}
          onClose={() => setDeleting(false)}
          onDeleted={() => {
            onDeleted();
            navigation.dispatch(StackActions.popToTop());
          }}
        />
      )}
    </Section>
  );
}
