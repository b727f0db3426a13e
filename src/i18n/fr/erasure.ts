import { deletionWords } from '@domain/deletionWords';
import type { erasure as english } from '../en/erasure';
import type { Translation } from '../translation';

export const erasure: Translation<typeof english> = {
  ...deletionWords.fr,
  problems: {},
  title: 'Supprimer le compte',
  delete: 'Supprimer mon compte',
  addressErased: 'L’adresse a été effacée avec le compte de son titulaire.',
};
