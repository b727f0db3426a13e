import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { odometerUnits, parseLevel } from '@domain/readings';
import type { BookedCar } from '@domain/records/trips';
import { FormTextField } from '@/components/Field/TextField';
import { Column } from '@/components/Layout/Layout';
import { Segments } from '@/components/Segments/Segments';
import { Text } from '@/components/Text/Text';
import { useOdometerWords } from '../hooks/useOdometerWords';
import type { ReadingsForm } from '../hooks/useReadingsForm';

const quarters = [
  { value: 25, label: '¼' },
  { value: 50, label: '½' },
  { value: 75, label: '¾' },
];

export function ReadingsFields({
  car,
  readings,
}: {
  car: BookedCar;
  readings: ReadingsForm;
}) {
  const { t } = useTranslation('handover');
  const { form, known, changeUnit } = readings;
  const { control, setValue } = form;
  const { unit, inUnit } = useOdometerWords(readings);
  const level = parseLevel(useWatch({ control, name: 'level' }));
  return (
    <Column>
      <FormTextField
        control={control}
        name="odometer"
        label={t('readings.odometer')}
        hint={
          known
            ? t('readings.last', { reading: inUnit(known.odometerKm) })
            : undefined
        }
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        aside={
          <View style={styles.units}>
            <Segments
              label={t('readings.unit')}
              options={odometerUnits.map(value => ({ value, label: value }))}
              value={unit}
              onChange={changeUnit}
            />
          </View>
        }
      />
      <FormTextField
        control={control}
        name="level"
        label={t(car.fuel === 'electric' ? 'readings.charge' : 'readings.fuel')}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        aside={
          <Text variant="row" colour="muted">
            %
          </Text>
        }
      />
      <Segments
        label={t('readings.gauge')}
        options={[...quarters, { value: 100, label: t('readings.full') }]}
        value={level ?? undefined}
        onChange={value =>
          setValue('level', String(value), { shouldValidate: true })
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  units: { marginRight: -12, marginVertical: 2 },
});
