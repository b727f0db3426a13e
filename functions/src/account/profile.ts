import { isEqual, pick } from 'es-toolkit';
import type { InputOf } from '@domain/api';
import type { LicenceDetails, PersonalDetails } from '@domain/api/account';
import { hasPassed, licenceIsInUse } from '@domain/licenceStanding';
import { anyTripOfRenter, photosUploadedFor } from '@domain/queries/account';
import { refuseIf, type UserCall } from '../core/action';
import type { Work } from '../core/run';
import { honourBar, licenceHash } from '../erasure/barredLicences';
import { ownPhotos } from '../photos/ownership';
import { deletePhoto } from '../photos/photoStore';
import { nextStartOf } from '../support/followBooking';

function saveDetails(work: Work, userId: string, details: PersonalDetails) {
  work.update('users', userId, pick(details, ['displayName', 'phone']));
  work.update('profiles', userId, pick(details, ['displayName']));
}

export const changeDetails = (
  { once, user }: UserCall,
  details: PersonalDetails,
) => once(async work => saveDetails(work, user.id, details));

export const join = ({ once, user }: UserCall, details: PersonalDetails) =>
  once(async work => {
    if (user.termsAcceptedAt === null) {
      saveDetails(work, user.id, details);
      work.update('users', user.id, { termsAcceptedAt: work.now });
    }
  });

/** Takes the user's new photo, and deletes the old one and any retakes. */
async function replacePhoto(
  work: Work,
  ownerId: string,
  purpose: 'avatar' | 'licence',
  { from, to }: { from?: string | null; to: string | null },
) {
  await ownPhotos(work, to ? [to] : [], { ownerId, purpose, bookingId: null });
  const uploaded = await work.list(photosUploadedFor(ownerId, purpose));
  for (const photoUrl of [from, ...uploaded.map(photo => photo.id)]) {
    if (photoUrl && photoUrl !== to) {
      deletePhoto(work, photoUrl);
    }
  }
}

export const setAvatar = (
  { once, user: { id } }: UserCall,
  { photoUrl }: InputOf<'account.setAvatar'>,
) =>
  once(async work => {
    const { avatarUrl } = await work.need('users', id);
    await replacePhoto(work, id, 'avatar', { from: avatarUrl, to: photoUrl });
    work.update('users', id, { avatarUrl: photoUrl });
    work.update('profiles', id, { avatarUrl: photoUrl });
  });

export const submitLicence = (call: UserCall, details: LicenceDetails) =>
  call.once(async work => {
    const { id } = call.user;
    refuseIf(hasPassed(details.expiry, work.now) && 'licenceExpired');
    const { licence } = await work.need('users', id);
    const isUnchanged = isEqual(licence, { ...licence, ...details });
    if (isUnchanged && licence?.status !== 'rejected') {
      return;
    }
    const active = await work.list(anyTripOfRenter(id, ['active']));
    refuseIf(licenceIsInUse(licence, active.length) && 'licenceInUse');
    await replacePhoto(work, id, 'licence', {
      from: licence?.photoUrl,
      to: details.photoUrl,
    });
    const replaces =
      licence?.status === 'verified'
        ? licenceHash(call, licence)
        : licence?.replaces;
    work.update('users', id, {
      licence: {
        ...details,
        ...(replaces && { replaces }),
        status: 'pending',
        rejectionReason: null,
        submittedAt: work.now,
        reviewedAt: null,
        neededAt: await nextStartOf(work, id),
      },
    });
    await honourBar(work, licenceHash(call, details), id);
  });
