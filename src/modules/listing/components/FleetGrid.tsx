import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hindmostZone } from '@domain/listing/fleet';
import type { Vehicle } from '@domain/records/cars';
import { QUARTER_HOUR } from '@domain/time';
import { addDays, dayOf } from '@domain/zones';
import { TextBox } from '@/components/Field/TextField';
import { Row } from '@/components/Layout/Layout';
import { StateMessage } from '@/components/Loaded/StateMessage';
import { Checkbox } from '@/components/Toggle/Toggle';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useNow } from '@/hooks/useNow';
import { sizes } from '@/theme/metrics';
import type { useFleet } from '../hooks/useFleet';
import { FleetRow } from './FleetRow';
import { UseLegend } from './WeekStrip';
import { WeekHeader } from './WeekHeader';

type Props = { cars: Vehicle[]; fleet: ReturnType<typeof useFleet> };

/** Cars down the page and a week's days across it. */
export function FleetGrid({ cars, fleet }: Props) {
  const { t } = useTranslation('listing');
  const now = useNow(QUARTER_HOUR);
  const paddingBottom = useBottomInset();
  const [weeksAhead, setWeeksAhead] = useState(0);
  const firstDay = addDays(dayOf(now, hindmostZone(cars, now)), 7 * weeksAhead);
  const { rows } = fleet;

  const tools = (
    <Row wrap justify="space-between" style={[styles.inset, styles.tools]}>
      <Checkbox
        label={t('fleet.all', { shown: rows.length })}
        value={rows.every(row => row.isSelected)}
        onChange={fleet.selectShown}
      />
      <UseLegend />
    </Row>
  );
  return (
    <>
      <View style={styles.inset}>
        <TextBox
          icon="search"
          label={t('fleet.find')}
          placeholder={t('fleet.find')}
          autoCorrect={false}
          enterKeyHint="search"
          value={fleet.typed}
          onChangeText={fleet.setTyped}
        />
      </View>
      {rows.length === 0 ? (
        <StateMessage
          icon="search-outline"
          tone="done"
          title={t('fleet.noMatch')}
          text={t('fleet.noMatchHint')}
          action={{
            label: t('fleet.showAll'),
            onPress: () => fleet.setTyped(''),
          }}
        />
      ) : (
        <>
          <WeekHeader
            firstDay={firstDay}
            weeksAhead={weeksAhead}
            onChange={setWeeksAhead}
          />
          <FlashList
            data={rows}
            keyExtractor={({ car }) => car.id}
            renderItem={({ item }) => (
              <FleetRow
                {...item}
                firstDay={firstDay}
                now={now}
                onToggle={fleet.toggle}
              />
            )}
            ListHeaderComponent={tools}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom }}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: sizes.gutter, paddingVertical: 2 },
  tools: { columnGap: 16, rowGap: 0 },
});
