import { createStringsHook } from '@/lib/i18n';

export const useRulesStrings = createStringsHook('rules', {
  fr: {
    'stake.title': 'Misez avant 9 h',
    'stake.text':
      'Choisissez une des cinq lignes et misez de 1 à 500 Fleez. Vous en recevez 1 000 à l’inscription, puis 100 chaque jour où vous ouvrez Pépin.',
    'verdict.title': 'Verdict à 23 h 59',
    'verdict.text':
      'Chaque signalement vaut un point, chaque merci un de plus. La ligne qui en a le plus l’emporte. Aucun signalement ? Vos Fleez sont rendus.',
    'payout.title': 'Gagnez des couronnes',
    'payout.text':
      'Les gagnants se partagent la cagnotte, en couronnes, selon leur mise. Moins votre ligne est jouée, plus elle rapporte.',
    'month.title': 'Visez le podium',
    'month.text':
      'Vos couronnes comptent aussi pour votre meute. En fin de mois, les premiers sont couronnés et le classement repart de zéro.',
    noMoney: 'Aucun argent réel : les Fleez et les couronnes ne s’achètent pas, même avec Premium.',
  },
  en: {
    'stake.title': 'Stake before 09:00',
    'stake.text':
      'Pick one of the five lines and stake 1 to 500 Fleez. You get 1,000 when you sign up, then 100 each day you open Pépin.',
    'verdict.title': 'Result at 23:59',
    'verdict.text':
      'Each report is worth a point, and each thank-you one more. The line with the most comes top. No reports? You get your Fleez back.',
    'payout.title': 'Win crowns',
    'payout.text':
      'The winners share the pool, as crowns, according to their stakes. The less your line is backed, the more it pays.',
    'month.title': 'Aim for the podium',
    'month.text':
      'Your crowns also count for your pack. At month end the leaders are crowned and the ranking starts again.',
    noMoney: 'No real money: Fleez and crowns cannot be bought, even with Premium.',
  },
});
