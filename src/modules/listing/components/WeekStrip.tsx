import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { uniq } from 'es-toolkit';
import { carName } from '@domain/format';
import { kindsOfUse, weekOfCar } from '@domain/listing/fleet';
import type { Vehicle } from '@domain/records/cars';
import type { Day } from '@domain/zones';
import { Tappable } from '@/components/Button/Tappable';
import { Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { themedStyles } from '@/theme/theme';
import { useOpenDay } from '../hooks/useOpenDay';
import { useScheduleWords } from '../hooks/useScheduleWords';

/** Leaves each of seven days 44 wide on the smallest phone. */
export const STRIP_INSET = 6;

export type WeekProps = { car: Vehicle; firstDay: Day; now: number };

/** Seven days of one car, each drawn from midnight to midnight. */
export function WeekStrip({ car, firstDay, now }: WeekProps) {
  const { t } = useTranslation('listing');
  const styles = useStyles();
  const words = useScheduleWords();
  const openDay = useOpenDay(car);
  const week = useMemo(
    () => weekOfCar(car, firstDay, now),
    [car, firstDay, now],
  );
  return (
    <Row gap={0} style={styles.strip}>
      {week.map(({ day, uses }, column) => {
        const taken = uniq(uses.map(({ kind }) => t(`uses.${kind}`))).join(
          ', ',
        );
        return (
          <Tappable
            key={column}
            aria-label={[
              carName(car),
              words.date(day),
              taken || t('uses.none'),
            ].join(', ')}
            onPress={() => openDay({ day, uses })}
            style={styles.cell}
          >
            <View style={styles.day}>
              {uses.map(({ kind, from, to }, index) => (
                <View
                  key={index}
                  style={[
                    styles.use,
                    styles[kind],
                    { left: `${from * 100}%`, width: `${(to - from) * 100}%` },
                  ]}
                />
              ))}
            </View>
          </Tappable>
        );
      })}
    </Row>
  );
}

export function UseLegend() {
  const { t } = useTranslation('listing');
  const styles = useStyles();
  return (
    <Row gap={10} aria-hidden>
      {kindsOfUse.map(kind => (
        <Row key={kind} gap={4}>
          <View style={[styles[kind], styles.swatch]} />
          <Text variant="meta" colour="muted">
            {t(`uses.${kind}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

// Each kind has its own height as well, for those who cannot tell the colours apart.
const useStyles = themedStyles(palette => ({
  strip: { paddingHorizontal: STRIP_INSET },
  cell: { flex: 1, paddingHorizontal: 1 },
  day: {
    height: 30,
    justifyContent: 'center',
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: palette.sunken,
  },
  use: { position: 'absolute', minWidth: 3 },
  swatch: { width: 8, borderRadius: 2, transform: [{ scaleY: 0.55 }] },
  trip: { height: 30, zIndex: 2, backgroundColor: palette.brandText },
  blocked: { height: 18, zIndex: 1, backgroundColor: palette.amber },
  weekly: { height: 8, backgroundColor: palette.muted },
}));
