import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import type { PersonalDetails } from '@domain/api/account';
import { FormTextField } from '@/components/Field/TextField';

const keypads = {
  displayName: { autoComplete: 'name', autoCapitalize: 'words' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
} as const;

type Props<Form extends PersonalDetails> = Pick<
  TextInputProps,
  'autoFocus' | 'onSubmitEditing'
> & {
  control: Control<Form>;
  name: keyof PersonalDetails & FieldPath<Form>;
};

/** The name or the phone number. */
export function DetailField<Form extends PersonalDetails>(props: Props<Form>) {
  const { t } = useTranslation('account');
  const name: keyof PersonalDetails = props.name;
  return (
    <FormTextField
      label={t(`details.${name}`)}
      hint={t(`details.${name}Hint`)}
      autoCorrect={false}
      {...keypads[name]}
      {...props}
    />
  );
}
