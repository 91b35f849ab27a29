import { createStringsHook } from '@/lib/i18n';

export const useFormatterStrings = createStringsHook('formatters', {
  fr: {
    justNow: 'à l’instant',
    minutesAgo: 'il y a {{value}} min',
    hoursAgo: 'il y a {{value}} h',
    daysAgo: 'il y a {{value}} j',
  },
  en: {
    justNow: 'just now',
    minutesAgo: '{{value}} min ago',
    hoursAgo: '{{value}} h ago',
    daysAgo: '{{value}} d ago',
  },
});
