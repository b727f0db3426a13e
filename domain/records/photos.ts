export const publicPurposes = ['listing', 'avatar'] as const;
export const tripPurposes = ['checkin', 'checkout', 'claim'] as const;
export const photoPurposes = [
  ...publicPurposes,
  ...tripPurposes,
  'licence',
] as const;

export type PhotoPurpose = (typeof photoPurposes)[number];
export type PhotoSize = 'small' | 'large';

/** Its id is the `photoUrl` that other records hold. */
export type Photo = {
  id: string;
  ownerId: string;
  purpose: PhotoPurpose;
  bookingId: string | null;
  source: 'camera' | 'library';
  createdAt: number;
};

/** One size of a photo, with the id `{photoId}_{size}`. */
export type PhotoFile = {
  id: string;
  isPublic: boolean;
  viewerIds: string[];
  jpegBase64: string;
};

export const photoFileId = (photoUrl: string, size: PhotoSize) =>
  `${photoUrl}_${size}`;
