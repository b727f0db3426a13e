import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readTypedDay } from '@domain/schemas/account';
import { FieldFrame } from '@/components/Field/FieldFrame';
import { TextBox } from '@/components/Field/TextField';
import { Column, Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import type { LicenceControl } from '../hooks/useLicenceForm';

const parts = ['day', 'month', 'year'] as const;

/** Three named boxes, and under them the date in words as it was understood. */
export function ExpiryField({ control }: { control: LicenceControl }) {
  const { t } = useTranslation('account');
  const format = useFormat();
  const { field, fieldState } = useController({ control, name: 'expiry' });
  const understood = readTypedDay(field.value);
  return (
    <FieldFrame
      label={t('licence.expiry')}
      hint={understood ? format.day(understood) : undefined}
      error={fieldState.error?.message}
    >
      <Row>
        {parts.map(part => (
          <Column key={part} gap={4} grow>
            <Text aria-hidden variant="meta" colour="muted">
              {t(`licence.${part}`)}
            </Text>
            <TextBox
              ref={part === 'day' ? field.ref : undefined}
              label={`${t('licence.expiry')}, ${t(`licence.${part}`)}`}
              inputMode="numeric"
              maxLength={part === 'year' ? 4 : 2}
              wrong={fieldState.invalid}
              value={field.value[part]}
              onChangeText={text =>
                field.onChange({ ...field.value, [part]: text })
              }
            />
          </Column>
        ))}
      </Row>
    </FieldFrame>
  );
}
