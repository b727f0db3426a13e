import type { DamageAngle } from '@domain/records/claims';
import type { Booking } from '@domain/records/trips';
import { Column } from '../Layout/Layout';
import { StepLabel } from './StepLabel';
import { useInspectionShots } from './shots';
import { ShotTile } from './ShotTile';
import { TwoAcross } from './TwoAcross';

type Props = { booking: Booking; angle: DamageAngle };

/** One angle of a trip's car, before and after. */
export function AnglePhotos({ booking, angle }: Props) {
  const shots = useInspectionShots()(booking, angle);
  return (
    <TwoAcross>
      {shots.map(shot => (
        <Column key={shot.label} gap={6}>
          <ShotTile shot={shot} among={angle === 'other' ? [shot] : shots} />
          <StepLabel kind={shot.kind} />
        </Column>
      ))}
    </TwoAcross>
  );
}
