import type { NoticeRow } from './row';

export const accountNotices = {
  licenceBarred: {
    topic: 'problem',
    urgent: true,
    en: [
      'Your account is suspended',
      'Support must look into this licence before it can be used again. Write to them from Help.',
    ],
    fr: [
      'Votre compte est suspendu',
      'L’assistance doit examiner ce permis avant qu’il puisse resservir. Écrivez-lui depuis l’aide.',
    ],
  },
} satisfies Record<string, NoticeRow>;
