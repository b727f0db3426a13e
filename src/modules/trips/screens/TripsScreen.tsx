import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Booking } from '@domain/records/trips';
import { shortCount } from '@/components/Badge/CountBadge';
import { Loaded } from '@/components/Loaded/Loaded';
import { Spinner, StateMessage } from '@/components/Loaded/StateMessage';
import { PlainPage } from '@/components/Page/PlainPage';
import { Segments } from '@/components/Segments/Segments';
import { useRole } from '@/hooks/useMe';
import { sizes } from '@/theme/metrics';
import { OtherRolePointer } from '../components/OtherRolePointer';
import { TripTile } from '../components/TripTile';
import { groupNames, useTripGroups } from '../hooks/useTripGroups';

const emptyIcons = {
  upcoming: 'calendar-outline',
  active: 'key-outline',
  past: 'time-outline',
} as const;

const renderTrip = ({ item }: { item: Booking }) => <TripTile booking={item} />;

export function TripsScreen() {
  const { t } = useTranslation(['trips', 'common']);
  const navigation = useNavigation();
  const [role] = useRole();
  const { groups, showing, show } = useTripGroups(role);
  const trips = groups[showing];
  const options = groupNames.map(value => {
    const count = groups[value].data?.length;
    const name = t(`list.${value}.name`);
    return { value, label: count ? `${name} (${shortCount(count)})` : name };
  });
  const empty = (
    <StateMessage
      icon={emptyIcons[showing]}
      title={t(`list.${showing}.none`)}
      text={t(`list.${showing}.${role}`)}
      action={{
        label: t(`list.wayOn.${role}`),
        onPress: () =>
          navigation.navigate('Tabs', {
            screen: role === 'host' ? 'Hosting' : 'Home',
          }),
      }}
    />
  );
  return (
    <PlainPage title={t(`list.title.${role}`)} root bare>
      <View style={styles.segments}>
        <Segments
          label={t('common:tabs.trips')}
          options={options}
          value={showing}
          onChange={show}
        />
      </View>
      <Loaded source={trips}>
        {bookings =>
          bookings.length === 0 ? (
            <ScrollView contentContainerStyle={[styles.list, styles.room]}>
              <OtherRolePointer />
              {empty}
            </ScrollView>
          ) : (
            <FlashList
              key={`${role} ${showing}`}
              data={bookings}
              renderItem={renderTrip}
              keyExtractor={booking => booking.id}
              // A new trip at the top should be seen, not scrolled past.
              maintainVisibleContentPosition={{ disabled: true }}
              ListHeaderComponent={<OtherRolePointer />}
              ListFooterComponent={trips.loadingMore ? <Spinner /> : null}
              onEndReached={trips.loadMore}
              contentContainerStyle={styles.list}
            />
          )
        }
      </Loaded>
    </PlainPage>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: sizes.gutter, paddingVertical: 8 },
  list: { paddingHorizontal: sizes.gutter, paddingTop: 8 },
  room: { flexGrow: 1 },
});
