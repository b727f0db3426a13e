import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DamageAngle, DamageMark } from '@domain/records/claims';
import type { Booking } from '@domain/records/trips';
import { markForm } from '@domain/schemas/claims';
import { useInspectionShots } from '@/components/Evidence/shots';
import { FormTextField } from '@/components/Field/TextField';
import { ConfirmSheet } from '@/components/Sheet/ConfirmSheet';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { AngleChoice } from './AngleChoice';
import { PhotoChoice } from './PhotoChoice';

type Form = Pick<DamageMark, 'angle' | 'note' | 'photoUrl'>;

type Props = {
  vehicleId: string;
  /** The trip whose photos are offered, if the car has had one. */
  booking: Booking | undefined;
  firstAngle: DamageAngle;
  onClose(): void;
};

export function MarkSheet({ vehicleId, booking, firstAngle, onClose }: Props) {
  const { t } = useTranslation('claims');
  const { control, handleSubmit, dropDraft } = useDraftForm<Form>(markForm, {
    key: `mark.${booking?.id ?? vehicleId}.${firstAngle}`,
    initial: { angle: firstAngle, note: '', photoUrl: null },
  });
  const angle = useController({ control, name: 'angle' }).field;
  const photo = useController({ control, name: 'photoUrl' }).field;
  const shotsOf = useInspectionShots();
  const shots = booking ? shotsOf(booking, angle.value) : [];
  const { run, busy, refusal } = useAction('damage.mark');
  const save = handleSubmit(async mark => {
    if ((await run({ ...mark, vehicleId })).ok) {
      onClose();
      dropDraft();
      toast(t('condition.saved'));
    }
  });
  return (
    <ConfirmSheet
      title={t('condition.mark')}
      text={t('condition.markText')}
      confirm={{ label: t('condition.save'), busy, onPress: save }}
      refusal={refusal}
      onClose={onClose}
    >
      <AngleChoice
        label={t('damage.where')}
        angle={angle.value}
        onChange={next => {
          angle.onChange(next);
          photo.onChange(null);
        }}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('condition.note')}
        placeholder={t('condition.noteExample')}
      />
      {shots.length > 0 && (
        <PhotoChoice
          shots={shots}
          photoUrl={photo.value}
          onChange={photo.onChange}
        />
      )}
    </ConfirmSheet>
  );
}
