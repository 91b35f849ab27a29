import { createTranslator } from '@/lib/i18n';

/** Android lists these names in the app's notification settings. */
export const translateChannelName = createTranslator('notification-channels', {
  fr: { alerts: 'Alertes de départ', replies: 'Réponses', lockScreen: 'Départ suivi' },
  en: { alerts: 'Departure alerts', replies: 'Replies', lockScreen: 'Followed departure' },
});
