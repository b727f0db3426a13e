import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Point } from '@domain/geo';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { MatchRow } from '@/components/CarList/MatchRow';
import { Column, Row } from '@/components/Layout/Layout';
import { BackButton, OfflineBanner, PageShell } from '@/components/Page/parts';
import { Sheet } from '@/components/Sheet/Sheet';
import { Text } from '@/components/Text/Text';
import { useOpenCar } from '@/hooks/useCar';
import { useDevice } from '@/providers/outside';
import { floating, radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { useCarMap } from '../hooks/useCarMap';
import { useChoices } from '../hooks/useChoices';
import { usePlanText } from '../hooks/usePlanText';
import type { Results } from '../hooks/useResults';
import { MapSummary } from './MapSummary';

function PlanTitle() {
  const { t } = useTranslation();
  const { where, when } = usePlanText();
  const { type } = useChoices();
  return (
    <Column gap={0} grow>
      <Text role="heading" variant="heading" numberOfLines={1}>
        {type ? `${t(`types.${type}`)} · ${where}` : where}
      </Text>
      <Text variant="meta" colour="muted" numberOfLines={1}>
        {when}
      </Text>
    </Column>
  );
}

export function CarMap({
  results,
  centre,
}: {
  results: Results;
  centre: Point;
}) {
  const { t } = useTranslation('search');
  const { Map } = useDevice();
  const { top, bottom } = useSafeAreaInsets();
  const styles = useStyles();
  const { delivered } = useChoices().filters;
  const openCar = useOpenCar({ delivered });
  const { chosen, spot, ...map } = useCarMap(results, centre);
  return (
    <PageShell>
      <Map
        label={t('map.label')}
        area={map.area}
        pins={map.pins}
        onAreaChange={map.pan}
        onPressPoint={map.unpick}
        style={styles.map}
      />
      <Column gap={10} style={[styles.over, { top: top + 10 }]}>
        <View style={styles.header}>
          <Row gap={2} style={styles.title}>
            <BackButton />
            <PlanTitle />
          </Row>
          <OfflineBanner />
        </View>
        {map.panned && (
          <Button
            small
            icon="refresh"
            label={t('map.searchHere')}
            onPress={map.searchHere}
            style={styles.searchHere}
          />
        )}
      </Column>
      {/* Clear of the map's own logo and legal link, which must stay in sight. */}
      <View style={[styles.over, { bottom: bottom + 32 }]}>
        <Card style={styles.card}>
          {chosen ? (
            <MatchRow
              {...chosen}
              delivered={delivered}
              onPress={() => openCar(chosen.car)}
            />
          ) : (
            <MapSummary results={results} />
          )}
        </Card>
      </View>
      {spot && (
        <Sheet
          title={t('map.oneSpot', { count: spot.length })}
          onClose={map.unpick}
        >
          {spot.map(match => (
            <MatchRow
              key={match.car.id}
              {...match}
              delivered={delivered}
              onPress={() => {
                map.unpick();
                openCar(match.car);
              }}
            />
          ))}
        </Sheet>
      )}
    </PageShell>
  );
}

const useStyles = themedStyles(palette => ({
  map: { flex: 1 },
  over: {
    position: 'absolute',
    left: 12,
    right: 12,
    pointerEvents: 'box-none',
  },
  header: {
    ...floating,
    borderWidth: 1,
    borderRadius: radius.large,
    borderColor: palette.line,
    backgroundColor: palette.surface,
    overflow: 'hidden',
  },
  title: { minHeight: 56, paddingLeft: 4, paddingRight: 14 },
  searchHere: { ...floating, alignSelf: 'center', borderRadius: radius.round },
  card: { ...floating, padding: 14 },
}));
