import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '@domain/records/cars';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

export function Spec({ icon, label }: { icon: IconName; label: string }) {
  return (
    <Row gap={5} style={useStyles().pill}>
      <Icon name={icon} size={14} colour="muted" />
      <Text variant="meta">{label}</Text>
    </Row>
  );
}

type Props = { car: Vehicle; children?: ReactNode };

/** Seats, gearbox and fuel as pills, followed by any other `Spec`. */
export function CarSpecs({ car, children }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap={6} wrap>
      <Spec icon="people-outline" label={t('seats', { count: car.seats })} />
      <Spec icon="cog-outline" label={t(`transmissions.${car.transmission}`)} />
      <Spec
        icon={
          car.fuel === 'electric' ? 'battery-charging-outline' : 'water-outline'
        }
        label={t(`fuels.${car.fuel}`)}
      />
      {children}
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  pill: {
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radius.chip,
    backgroundColor: palette.sunken,
  },
}));
