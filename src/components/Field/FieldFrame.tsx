import type { ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, sizes } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';

export type FieldFrameProps = {
  label: string;
  hint?: string;
  error?: string;
  grow?: boolean;
};

export function FieldError({ error }: { error?: string }) {
  useAnnouncement(error);
  return error ? (
    <Text role="alert" variant="metaStrong" colour="danger">
      {error}
    </Text>
  ) : null;
}

/** A label over any control, and its error or hint under it. */
export function FieldFrame({
  label,
  hint,
  error,
  grow,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <Column gap={6} grow={grow}>
      <Text variant="row">{label}</Text>
      {children}
      <FieldError error={error} />
      {!error && !!hint && (
        <Text variant="meta" colour="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const useFieldBox = themedStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: palette.fieldLine,
    backgroundColor: palette.surface,
  },
  opener: { paddingVertical: 10 },
  focused: {
    borderColor: palette.brandText,
    boxShadow: `0 0 0 1px ${palette.brandText}`,
  },
  wrong: { borderColor: palette.danger },
}));
