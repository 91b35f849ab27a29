import { createStringsHook } from '@/lib/i18n';

export const useReportQueueStrings = createStringsHook('report-queue', {
  fr: {
    pendingPin: 'En attente : {{type}}',
    pending_one: 'En attente : {{count}} signalement à envoyer',
    pending_other: 'En attente : {{count}} signalements à envoyer',
    delivered_one: 'Votre signalement est parti',
    delivered_other: 'Vos signalements sont partis',
    droppedTitle: 'Signalement non envoyé : {{type}}',
    droppedMessage:
      'Il n’a pas pu partir en 10 minutes. Refaites-le s’il est toujours d’actualité.',
    dismiss: 'J’ai compris',
  },
  en: {
    pendingPin: 'Waiting: {{type}}',
    pending_one: 'Waiting: {{count}} report to send',
    pending_other: 'Waiting: {{count}} reports to send',
    delivered_one: 'Your report has been sent',
    delivered_other: 'Your reports have been sent',
    droppedTitle: 'Report not sent: {{type}}',
    droppedMessage: 'It could not go out within 10 minutes. Report it again if it still applies.',
    dismiss: 'Got it',
  },
});
