import { damageAngles, type DamageAngle } from '@domain/records/claims';
import { ChipField } from '@/components/Chip/ChipField';
import { useAngleName } from '@/components/Evidence/shots';
import type { FieldFrameProps } from '@/components/Field/FieldFrame';

type Props = FieldFrameProps & {
  angle: DamageAngle | null;
  onChange(angle: DamageAngle): void;
};

export function AngleChoice({ angle, onChange, ...frame }: Props) {
  const angleName = useAngleName();
  return (
    <ChipField
      {...frame}
      options={damageAngles.map(value => ({
        value,
        label: angleName(value),
      }))}
      value={angle ?? undefined}
      onChange={onChange}
    />
  );
}
