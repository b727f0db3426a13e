import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { odometerDoubt } from '@domain/readings';
import type { Booking } from '@domain/records/trips';
import { typedReadingsSchema } from '@domain/schemas/readings';
import { Callout, RefusalCallout } from '@/components/Callout/Callout';
import { Column } from '@/components/Layout/Layout';
import { PlainPage } from '@/components/Page/PlainPage';
import { Section } from '@/components/Section/Section';
import { ConfirmSheet } from '@/components/Sheet/ConfirmSheet';
import { StepBand } from '@/components/StepBand/StepBand';
import { Text } from '@/components/Text/Text';
import type { Inspection } from '../hooks/useInspection';
import { useIsTyping } from '../hooks/useIsTyping';
import { useOdometerWords } from '../hooks/useOdometerWords';
import { MessageHost } from './MessageHost';
import { PhotoSlots } from './PhotoSlots';
import { ReadingsFields } from './ReadingsFields';

const steps = ['photos', 'readings', 'submit'] as const;

function Progress({ kind, photos, readings: { form, known } }: Inspection) {
  const { t } = useTranslation('handover');
  const typed = useWatch({ control: form.control });
  const { error, value } = typedReadingsSchema(known?.odometerKm).validate(
    typed,
  );
  const later =
    error || odometerDoubt(kind, value.odometerKm, known?.odometerKm)
      ? 'readings'
      : 'submit';
  const step = photos.missing > 0 || photos.refusal ? 'photos' : later;
  return (
    <StepBand
      step={steps.indexOf(step) + 1}
      steps={steps.length}
      title={t(`${kind}.${step}.title`)}
      detail={t(`${kind}.${step}.detail`)}
    />
  );
}

type Props = {
  title: string;
  booking: Booking;
  inspection: Inspection;
  /** What the renter should know before they start. */
  first?: ReactNode;
  afterPhotos?: ReactNode;
  footer: ReactNode;
};

/** The form that check-in and check-out share. */
export function InspectionPage({
  title,
  booking,
  inspection,
  first,
  afterPhotos,
  footer,
}: Props) {
  const { t } = useTranslation('handover');
  const { kind, photos, readings, doubt } = inspection;
  const { control } = readings.form;
  const { inUnit } = useOdometerWords(readings);
  const { isSubmitted } = useFormState({ control });
  const isTyping = useIsTyping();
  return (
    <PlainPage
      title={title}
      scrollRef={inspection.scroller}
      actions={<MessageHost bookingId={booking.id} on="tint" />}
      footer={
        // With its notices, it would leave a small phone no room to type.
        <Column gap={10} style={isTyping && styles.hidden}>
          <RefusalCallout refusal={inspection.refusal} />
          {inspection.isHeld && photos.waiting > 0 && (
            <Callout
              tone="underWay"
              icon="cloud-upload-outline"
              text={t('photos.waiting', { count: photos.waiting })}
            />
          )}
          {footer}
        </Column>
      }
    >
      {first}
      <Progress {...inspection} />
      <PhotoSlots photos={photos} wasSubmitted={isSubmitted} />
      {afterPhotos}
      <Section title={t('readings.title')} icon="speedometer-outline">
        <Text colour="muted">{t(`${kind}.hint`)}</Text>
        <ReadingsFields car={booking.car} readings={readings} />
      </Section>
      {doubt && (
        <ConfirmSheet
          title={t('doubt.title')}
          text={t(`doubt.${doubt.reason}`, {
            typed: inUnit(doubt.km),
            known: inUnit(doubt.knownKm),
          })}
          confirm={{ label: t('doubt.vouch'), onPress: inspection.vouch }}
          dismissLabel={t('doubt.change')}
          onClose={inspection.dismissDoubt}
        />
      )}
    </PlainPage>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
