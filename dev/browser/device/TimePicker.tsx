import { range } from 'es-toolkit';
import { formatTime } from '@domain/format';
import { MINUTE } from '@domain/time';
import type { TimePickerProps } from '@/device/device';
import { fonts, radius, sizes } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

export function TimePicker({
  label,
  minute,
  locale,
  onChange,
}: TimePickerProps) {
  const palette = usePalette();
  const style = {
    width: '100%',
    height: sizes.control,
    padding: '0 14px',
    appearance: 'none',
    border: `1px solid ${palette.fieldLine}`,
    borderRadius: radius.field,
    background: palette.surface,
    color: palette.text,
    font: `16px ${fonts.semibold}`,
  } as const;
  return (
    <select
      aria-label={label}
      value={minute}
      onChange={event => onChange(Number(event.target.value))}
      style={style}
    >
      {range(0, 24 * 60, 15).map(each => (
        <option key={each} value={each}>
          {formatTime(each * MINUTE, 'UTC', 'clock', locale)}
        </option>
      ))}
    </select>
  );
}
