import type { NoticeRow } from './row';

export const messagesNotices = {
  newMessage: {
    topic: 'message',
    en: ['New message about the {{car}}', '{{note}}'],
    fr: ['Nouveau message · {{car}}', '{{note}}'],
  },
  reviewInvited: {
    topic: 'review',
    en: [
      'How did it go?',
      'You can review the trip in the {{car}} until {{time}}.',
    ],
    fr: [
      'Comment ça s’est passé ?',
      'Vous pouvez noter le trajet en {{car}} jusqu’au {{time}}.',
    ],
  },
  reviewWaiting: {
    topic: 'review',
    en: [
      'A review is waiting for you',
      'Review the trip in the {{car}} by {{time}}, and you can both read them at once.',
    ],
    fr: [
      'Un avis vous attend',
      'Notez le trajet en {{car}} avant le {{time}} : vous pourrez aussitôt lire les deux avis.',
    ],
  },
  reviewPublished: {
    topic: 'review',
    en: [
      'You have a new review',
      'Read what was said about the trip in the {{car}}.',
    ],
    fr: [
      'Vous avez un nouvel avis',
      'Découvrez ce qui a été dit du trajet en {{car}}.',
    ],
  },
} satisfies Record<string, NoticeRow>;
