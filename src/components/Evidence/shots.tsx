import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { evidenceOf, inspectionKinds, photosAt } from '@domain/claims/evidence';
import type { DamageAngle } from '@domain/records/claims';
import type { Booking } from '@domain/records/trips';
import { useFormat } from '@/hooks/useFormat';
import { PrivatePhoto } from '../Photo/Photo';

export type ShotFrame = Omit<ComponentProps<typeof PrivatePhoto>, 'photoUrl'>;

/** A photo that can be opened full screen. */
export type Shot = {
  label: string;
  /** Its name beside the photo that it is compared with. */
  shortLabel?: string;
  caption?: string;
  fromLibrary?: boolean;
  draw(frame: ShotFrame): ReactNode;
};

export const privateShot = (photoUrl: string, label: string): Shot => ({
  label,
  draw: frame => <PrivatePhoto photoUrl={photoUrl} {...frame} />,
});

export function useAngleName() {
  const { t } = useTranslation(['common', 'claims']);
  return (angle: DamageAngle) =>
    angle === 'other' ? t('claims:damage.other') : t(`angles.${angle}`);
}

/** Gives a trip's photos of one angle, those of check-in first. */
export function useInspectionShots() {
  const { t } = useTranslation('claims');
  const format = useFormat();
  const angleName = useAngleName();
  return (booking: Booking, angle: DamageAngle) =>
    inspectionKinds.flatMap(kind => {
      const evidence = evidenceOf(booking, kind);
      if (!evidence) {
        return [];
      }
      return photosAt(evidence, angle).map((photoUrl, index) => {
        const what =
          angle === 'other'
            ? t('evidence.extra', { number: index + 1 })
            : angleName(angle);
        return {
          ...privateShot(photoUrl, t(`evidence.at.${kind}`, { what })),
          kind,
          photoUrl,
          shortLabel: t(`evidence.${kind}`),
          caption: format.time(evidence.at, booking.timezone),
          fromLibrary: evidence.libraryPhotoUrls.includes(photoUrl),
        };
      });
    });
}
