import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockPlan } from '@domain/listing/blockPlan';
import { hindmostZone } from '@domain/listing/fleet';
import type { Vehicle } from '@domain/records/cars';
import { dayOf } from '@domain/zones';
import { Button } from '@/components/Button/Button';
import { IconButton } from '@/components/Button/IconButton';
import { RefusalCallout } from '@/components/Callout/Callout';
import { Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { StyleSheet } from 'react-native';
import type { Change } from '../hooks/carCalendar';
import { BlockSheet } from './BlockSheet';

type Props = { cars: Vehicle[]; onDone(): void };

const idsOf = (cars: Vehicle[]) => cars.map(({ id }) => id);

/** Pauses, resumes or blocks all the selected cars at once. */
export function FleetActions({ cars, onDone }: Props) {
  const { t } = useTranslation('listing');
  const now = useNow();
  const setStatus = useAction('listing.setStatus');
  const block = useAction('listing.block');
  const [blocking, setBlocking] = useState(false);
  const count = cars.length;
  const zone = hindmostZone(cars, now);
  const today = dayOf(now, zone);

  async function finish(change: Change, message: string) {
    const outcome = await change;
    if (outcome.ok) {
      toast(message);
      onDone();
    }
    return outcome;
  }

  const blockAll = (plan: BlockPlan) =>
    finish(
      block.run({ vehicleIds: idsOf(cars), plan }),
      t('fleet.blocked', { count }),
    );

  return (
    <>
      <Row style={styles.heading}>
        <Text variant="heading" aria-live="polite" grow>
          {t('fleet.selected', { count })}
        </Text>
        <IconButton
          icon="close"
          label={t('fleet.selectNone')}
          onPress={onDone}
        />
      </Row>
      <RefusalCallout refusal={setStatus.refusal} />
      <Row wrap gap={6}>
        {(['paused', 'active'] as const).map(status => {
          // A car that support has hidden must not hold the others back.
          const vehicleIds = idsOf(
            cars.filter(car => car.status !== status && !car.hidden),
          );
          const message = t(`status.now.${status}`, {
            count: vehicleIds.length,
          });
          return (
            <Button
              key={status}
              kind="outline"
              small
              label={t(`fleet.make.${status}`)}
              disabled={vehicleIds.length === 0 || setStatus.busy}
              onPress={() =>
                finish(setStatus.run({ vehicleIds, status }), message)
              }
              style={styles.action}
            />
          );
        })}
        <Button
          small
          label={t('block.confirm')}
          spokenLabel={t('fleet.block', { count })}
          onPress={() => setBlocking(true)}
          style={styles.action}
        />
      </Row>
      {blocking && (
        <BlockSheet
          title={t('fleet.block', { count })}
          note={
            cars.some(car => car.timezone !== zone)
              ? t('fleet.ownClocks')
              : undefined
          }
          zone={zone}
          schedule={count === 1 ? cars[0] : undefined}
          initial={{ first: today, last: today, hours: null }}
          onSave={blockAll}
          onClose={() => setBlocking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -10, marginRight: -10 },
  action: { flexGrow: 1 },
});
