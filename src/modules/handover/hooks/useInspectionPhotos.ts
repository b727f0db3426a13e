import { shallowEqual } from 'react-redux';
import { limits } from '@domain/limits';
import { angles, type Angle, type InspectionKind } from '@domain/records/trips';
import { usePhotoPicker } from '@/components/Photo/usePhotoPicker';
import { useDraft } from '@/hooks/useDraft';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { inspectionDraft } from '@/store/inspections';
import { isWaiting, uploads } from '@/store/uploads';

export type InspectionPhotos = ReturnType<typeof useInspectionPhotos>;

/** The four angles and any extra photos, and how far their uploads have got. */
export function useInspectionPhotos(bookingId: string, kind: InspectionKind) {
  const dispatch = useAppDispatch();
  const [draft, save] = useDraft(inspectionDraft(bookingId, kind));
  const { pick, sheet } = usePhotoPicker(kind, bookingId);
  const slots = [...angles.map(angle => draft.angles[angle]), ...draft.extras];
  const queued = useAppSelector(
    state => slots.flatMap(id => state.uploads[id ?? ''] ?? []),
    shallowEqual,
  );
  const drop = (id: string | undefined) =>
    id && dispatch(uploads.actions.dropped([id]));

  return {
    angles: draft.angles,
    extras: draft.extras,
    sheet,
    hasRoom: slots.length < limits.inspectionPhotos,
    missing: slots.length - queued.length,
    refusal: queued.find(upload => upload.refusal)?.refusal ?? null,
    waiting: queued.filter(isWaiting).length,
    photoUrls: queued.flatMap(upload => upload.photoUrl ?? []),
    take: (angle: Angle) =>
      pick({
        source: 'camera',
        onQueued([id]) {
          drop(draft.angles[angle]);
          save(now => ({ ...now, angles: { ...now.angles, [angle]: id } }));
        },
      }),
    addExtra: () =>
      pick({
        source: 'camera',
        onQueued: ids =>
          save(now => ({ ...now, extras: [...now.extras, ...ids] })),
      }),
    removeExtra(id: string) {
      save(now => ({ ...now, extras: now.extras.filter(each => each !== id) }));
      drop(id);
    },
  };
}
