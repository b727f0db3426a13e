import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RuledCard } from '@/components/Card/Card';
import { Loaded } from '@/components/Loaded/Loaded';
import { StateMessage } from '@/components/Loaded/StateMessage';
import { PlainPage } from '@/components/Page/PlainPage';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useFavouriteIds } from '@/hooks/useFavouriteIds';
import { useStartAs } from '@/hooks/useStartAs';
import { sizes } from '@/theme/metrics';
import { FavouriteCar } from '../components/FavouriteCar';
import { PlanRow } from '../components/PlanRow';

export function FavouriteCarsScreen() {
  const { t } = useTranslation('search');
  const startAs = useStartAs();
  const paddingBottom = useBottomInset();
  return (
    <PlainPage title={t('favourites.title')} bare>
      <Loaded source={useFavouriteIds()}>
        {ids =>
          ids.length === 0 ? (
            <StateMessage
              icon="heart-outline"
              title={t('favourites.none')}
              text={t('favourites.noneHint')}
              action={{
                label: t('favourites.browse'),
                onPress: () => startAs('renter'),
              }}
            />
          ) : (
            <FlashList
              data={[...ids].reverse()}
              keyExtractor={id => id}
              renderItem={({ item }) => <FavouriteCar vehicleId={item} />}
              ListHeaderComponent={
                <RuledCard>
                  <PlanRow part="when" />
                </RuledCard>
              }
              ListHeaderComponentStyle={styles.header}
              contentContainerStyle={{ paddingBottom }}
            />
          )
        }
      </Loaded>
    </PlainPage>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.gutter, paddingTop: 8, paddingBottom: 16 },
});
