import { createStringsHook, createTranslator } from '@/lib/i18n';

const STRINGS = {
  fr: {
    title: 'Notifications',
    'kind.reply': '{{name}} vous a répondu',
    'kind.detail': '{{name}} a commenté votre signalement',
    unread: 'Non lue',
    unreadCount_one: '{{count}} notification non lue',
    unreadCount_other: '{{count}} notifications non lues',
    markAllRead: 'Tout marquer comme lu',
    empty: 'Rien de nouveau',
    emptyHint: 'Les réponses à vos signalements et à vos messages arrivent ici.',
    permissionMessage: 'Activez les notifications pour savoir quand on vous répond.',
    enable: 'Activer',
  },
  en: {
    title: 'Notifications',
    'kind.reply': '{{name}} replied to you',
    'kind.detail': '{{name}} commented on your report',
    unread: 'Unread',
    unreadCount_one: '{{count}} unread notification',
    unreadCount_other: '{{count}} unread notifications',
    markAllRead: 'Mark all as read',
    empty: 'Nothing new',
    emptyHint: 'Replies to your reports and messages arrive here.',
    permissionMessage: 'Turn on notifications to know when someone replies.',
    enable: 'Turn on',
  },
};

export const useInboxStrings = createStringsHook('inbox', STRINGS);
export const translateInbox = createTranslator('inbox', STRINGS);
