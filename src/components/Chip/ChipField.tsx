import { FieldFrame, type FieldFrameProps } from '../Field/FieldFrame';
import { ChipChoice, type OneOfProps } from './Chip';

export function ChipField<Value>({
  options,
  value,
  onChange,
  ...frame
}: FieldFrameProps & OneOfProps<Value>) {
  return (
    <FieldFrame {...frame}>
      <ChipChoice
        label={frame.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
