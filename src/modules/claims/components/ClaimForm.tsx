import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deadlines } from '@domain/booking/deadlines';
import type { FiledType } from '@domain/records/claims';
import type { Booking } from '@domain/records/trips';
import { Button } from '@/components/Button/Button';
import { Callout, RefusalCallout } from '@/components/Callout/Callout';
import { claimIcons } from '@/components/Claim/ClaimBadge';
import { KnownDamage } from '@/components/Evidence/KnownDamage';
import { TripReadings } from '@/components/Evidence/TripReadings';
import { FieldError } from '@/components/Field/FieldFrame';
import { FormTextField } from '@/components/Field/TextField';
import { PlainPage } from '@/components/Page/PlainPage';
import { Segments } from '@/components/Segments/Segments';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useClaimForm } from '../hooks/useClaimForm';
import { AngleChoice } from './AngleChoice';
import { PhotosField } from './PhotosField';

type Props = {
  booking: Booking;
  types: [FiledType, ...FiledType[]];
  onFiled(claimId: string): void;
};

export function ClaimForm({ booking, types, onFiled }: Props) {
  const { t } = useTranslation('claims');
  const time = useFormat().time(deadlines.claim(booking), booking.timezone);
  const { control, type, ...form } = useClaimForm(booking, types[0], onFiled);
  return (
    <PlainPage
      title={t(types.length > 1 ? 'file.title' : `titles.${type}`)}
      footer={
        <>
          <RefusalCallout refusal={form.refusal} />
          <FieldError
            error={form.hasErrors ? t('file.unfinished') : undefined}
          />
          <Button
            label={t(form.isWaiting ? 'photos.waiting' : 'file.send')}
            disabled={form.isWaiting}
            busy={form.busy}
            onPress={form.send}
          />
        </>
      }
    >
      <Callout
        icon="time-outline"
        title={t('file.by', { time })}
        text={t('file.terms')}
      />
      {types.some(each => each !== type) && (
        <Segments
          label={t('file.type')}
          options={types.map(value => ({
            value,
            label: t(`types.${value}`),
            icon: claimIcons[value],
          }))}
          value={type}
          onChange={form.chooseType}
        />
      )}
      {type === 'fuel' ? (
        <TripReadings booking={booking} />
      ) : (
        <Controller
          control={control}
          name="angle"
          render={({ field, fieldState }) => (
            <AngleChoice
              label={t('damage.where')}
              error={fieldState.error?.message}
              angle={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="photoUrls"
        render={({ field, fieldState }) => (
          <PhotosField
            label={t('photos.title')}
            hint={t(`file.${type}.photos`)}
            error={fieldState.error?.message}
            bookingId={booking.id}
            uploadIds={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('file.note')}
        hint={t(`file.${type}.note`)}
        multiline
      />
      <FormTextField
        control={control}
        name="amount"
        label={t('file.amount')}
        hint={t('file.amountHint')}
        inputMode="decimal"
        aside={<Text colour="muted">{booking.currency}</Text>}
      />
      {type === 'damage' && <KnownDamage booking={booking} />}
    </PlainPage>
  );
}
