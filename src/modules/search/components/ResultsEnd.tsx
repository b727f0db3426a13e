import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countFilters, noFilters } from '@domain/search/wish';
import { Button } from '@/components/Button/Button';
import { LookFurther } from '@/components/CarList/LookFurther';
import { Column, Row } from '@/components/Layout/Layout';
import { StateMessage } from '@/components/Loaded/StateMessage';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useChoices } from '../hooks/useChoices';
import type { Results } from '../hooks/useResults';
import { DeliveryNotice } from './DeliveryNotice';
import { MapButton } from './MapButton';

/** Under the last car, or in place of the first: how far was searched, and ways on. */
export function ResultsEnd({ results }: { results: Results }) {
  const { t } = useTranslation('search');
  const format = useFormat();
  const navigation = useNavigation();
  const { filters, radiusKm, choose } = useChoices();
  const { data, progress, hasMore } = results;
  if (!progress) {
    return null;
  }
  const distance = format.distance(results.coveredKm);
  const further = (
    <LookFurther
      found={results}
      radiusKm={radiusKm}
      onWiden={km => choose({ radiusKm: km })}
    />
  );
  if (data?.length) {
    return (
      <Column align="center">
        <Text variant="meta" colour="muted" centred>
          {t(hasMore ? 'results.partial' : 'results.end', { distance })}
        </Text>
        <Row wrap justify="center">
          {further}
          {/* Floating, it would cover the end of so short a list. */}
          {data.length === 1 && <MapButton />}
        </Row>
      </Column>
    );
  }

  const isFiltered = countFilters(filters) > 0;
  const noneHint = isFiltered ? 'results.noneFiltered' : 'results.noneHint';
  const count = Object.keys(progress.seen).length;
  return (
    <>
      {filters.delivered && <DeliveryNotice />}
      <StateMessage
        icon="car-sport-outline"
        title={t(hasMore ? 'results.noneYet' : 'results.none')}
        text={
          hasMore
            ? t('results.noneYetHint', { count })
            : t(noneHint, { distance })
        }
      />
      <Column gap={4} align="center" style={styles.waysOn}>
        {further}
        {isFiltered && (
          <Button
            kind="quiet"
            small
            label={t('results.clearFilters')}
            onPress={() => choose({ filters: noFilters })}
          />
        )}
        <Button
          kind="quiet"
          small
          label={t('results.changeTimes')}
          onPress={() => navigation.navigate('TripTimes')}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ waysOn: { marginTop: -16 } });
