import { deletionWords } from '@domain/deletionWords';

export const erasure = {
  ...deletionWords.en,
  problems: {},
  title: 'Delete account',
  delete: 'Delete my account',
  addressErased: 'The address was erased with its owner’s account.',
};
