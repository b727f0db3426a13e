import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { carsOfHost } from '@domain/queries/core';
import type { Vehicle } from '@domain/records/cars';
import { IconButton } from '@/components/Button/IconButton';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { StateMessage } from '@/components/Loaded/StateMessage';
import { PlainPage } from '@/components/Page/PlainPage';
import { useMe } from '@/hooks/useMe';
import { useList } from '@/hooks/useRecords';
import { FleetActions } from '../components/FleetActions';
import { FleetGrid } from '../components/FleetGrid';
import { useFleet } from '../hooks/useFleet';

function FleetPage({ cars }: { cars: Vehicle[] }) {
  const { t } = useTranslation('listing');
  const navigation = useNavigation();
  const fleet = useFleet(cars);
  const listCar = {
    label: t('editor.new'),
    onPress: () => navigation.navigate('ListingEditor'),
  };
  return cars.length === 0 ? (
    <PlainPage title={t('fleet.title')}>
      <StateMessage
        icon="car-sport-outline"
        title={t('fleet.empty')}
        text={t('fleet.emptyHint')}
        action={listCar}
      />
    </PlainPage>
  ) : (
    <PlainPage
      bare
      title={t('fleet.title')}
      actions={<IconButton on="tint" icon="add" {...listCar} />}
      footer={
        fleet.selected.length > 0 && (
          <FleetActions cars={fleet.selected} onDone={fleet.selectNone} />
        )
      }
    >
      <FleetGrid cars={cars} fleet={fleet} />
    </PlainPage>
  );
}

export function FleetScreen() {
  const { t } = useTranslation('listing');
  return (
    <LoadedPage
      title={t('fleet.title')}
      source={useList(carsOfHost(useMe().id))}
    >
      {cars => <FleetPage cars={cars} />}
    </LoadedPage>
  );
}
