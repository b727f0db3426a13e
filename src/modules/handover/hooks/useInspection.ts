import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { v4 as uuid } from 'uuid';
import { odometerDoubt } from '@domain/readings';
import type { Readings } from '@domain/records/cars';
import type { Booking, InspectionKind } from '@domain/records/trips';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { useTask } from '@/hooks/useTask';
import { useBackend } from '@/providers/outside';
import { writeOnce } from '@/services/evidence.service';
import { useOnline } from '@/store/hooks';
import { inspectionDraft } from '@/store/inspections';
import { useInspectionPhotos } from './useInspectionPhotos';
import { useReadingsForm } from './useReadingsForm';

const actions = { checkin: 'trip.checkIn', checkout: 'trip.checkOut' } as const;

type Doubt = {
  reason: NonNullable<ReturnType<typeof odometerDoubt>>;
  km: number;
  knownKm: number;
};

export type Inspection = ReturnType<typeof useInspection>;

/** A check-in or check-out, from its first photo to the call that hands it in. */
export function useInspection(
  booking: Booking,
  kind: InspectionKind,
  known: Readings | null,
) {
  const { id: bookingId, renterId } = booking;
  const backend = useBackend();
  const online = useOnline();
  const scroller = useRef<ScrollView>(null);
  const [draft, save] = useDraft(inspectionDraft(bookingId, kind));
  const photos = useInspectionPhotos(bookingId, kind);
  const readings = useReadingsForm(bookingId, kind, known);
  /** Submit was tapped, and goes ahead once the photos are up. */
  const [isHeld, setHeld] = useState(false);
  const [doubt, setDoubt] = useState<Doubt | null>(null);
  const [vouchedKm, setVouchedKm] = useState<number>();

  const handing = useAction(actions[kind]);
  const writing = useTask(async (clean: Readings) => {
    const fields = { ...clean, photoUrls: photos.photoUrls };
    const content = JSON.stringify(fields);
    const id = draft.sent?.content === content ? draft.sent.id : uuid();
    save(now => ({ ...now, sent: { id, content } }));
    await writeOnce(backend, 'inspections', {
      id,
      bookingId,
      renterId,
      kind,
      ...fields,
    });
    return id;
  });

  async function send(clean: Readings) {
    const km = clean.odometerKm;
    const reason = odometerDoubt(kind, km, known?.odometerKm);
    handing.clear();
    writing.clear();
    if (photos.missing > 0 || photos.refusal) {
      scroller.current?.scrollTo({ y: 0 });
    } else if (known && reason && km !== vouchedKm) {
      setDoubt({ reason, km, knownKm: known.odometerKm });
    } else if (online && photos.waiting > 0) {
      setHeld(true);
    } else {
      const written = await writing.run(clean);
      if (written.ok) {
        await handing.run({ bookingId, inspectionId: written.result });
      }
    }
  }
  const submit = readings.form.handleSubmit(send);

  // Going offline ends the wait with a refusal: a car must not open hours later.
  const waitIsOver = isHeld && (photos.waiting === 0 || !online);
  const resume = useEffectEvent(() => {
    setHeld(false);
    void submit();
  });
  useEffect(() => {
    if (waitIsOver) {
      resume();
    }
  }, [waitIsOver]);

  return {
    kind,
    photos,
    readings,
    scroller,
    submit,
    isHeld,
    isCalling: handing.busy,
    busy: isHeld || readings.form.formState.isSubmitting,
    refusal: writing.refusal ?? handing.refusal,
    doubt,
    dismissDoubt: () => setDoubt(null),
    vouch() {
      setVouchedKm(doubt?.km);
      setDoubt(null);
      setHeld(true);
    },
  };
}
