import { damageAngles, type DamageAngle } from '@domain/records/claims';
import { ChipChoice } from '@/components/Chip/Chip';
import { useAngleName } from '@/components/Evidence/shots';
import {
  FieldFrame,
  type FieldFrameProps,
} from '@/components/Field/FieldFrame';

type Props = FieldFrameProps & {
  angle: DamageAngle | null;
  onChange(angle: DamageAngle): void;
};

export function AngleChoice({ angle, onChange, ...frame }: Props) {
  const angleName = useAngleName();
  return (
    <FieldFrame {...frame}>
      <ChipChoice
        label={frame.label}
        options={damageAngles.map(value => ({
          value,
          label: angleName(value),
        }))}
        value={angle ?? undefined}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
