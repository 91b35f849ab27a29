import { createStringsHook } from '@/lib/i18n';

export const useLegalStrings = createStringsHook('legal', {
  fr: {
    terms: 'Conditions d’utilisation',
    'service.title': 'Le service',
    'service.body':
      'Pépin réunit les signalements des voyageurs, les horaires et l’info trafic de dix réseaux. L’application est indépendante des exploitants. Ses informations sont indicatives : un signalement peut être faux, un horaire peut changer, une alerte peut arriver en retard.\n\nUn signalement ne prévient ni l’exploitant ni les secours. En cas d’urgence, appelez le 112.',
    'conduct.title': 'Ce que vous publiez',
    'conduct.body':
      'Signalez ce que vous voyez, là où vous êtes. Vous restez responsable de vos textes et vous autorisez Pépin à les afficher dans l’application.\n\nSont interdits : les faux signalements, la publicité, les insultes, le harcèlement, les propos haineux ou illégaux, et les informations personnelles sur autrui.',
    'moderation.title': 'Modération',
    'moderation.body':
      'Vous pouvez signaler un abus et bloquer un voyageur depuis le menu de chaque contenu. Un contenu signalé par trois personnes est masqué jusqu’à la décision d’un modérateur.\n\nUn modérateur peut masquer un contenu et suspendre son auteur. Un compte suspendu ne publie plus, mais peut toujours exporter et supprimer ses données. Pour contester une décision, utilisez « Nous contacter » dans les réglages.',
    'game.title': 'Le jeu et Premium',
    'game.body':
      'Le jeu est gratuit. Les Fleez et les couronnes ne s’achètent pas, ne se vendent pas et n’ont aucune valeur en argent.\n\nPremium est facultatif. Il donne des alertes illimitées et quatre mascottes, sans avantage dans le jeu.',
    'account.title': 'Votre compte',
    'account.body':
      'Un compte appartient à une seule personne. Vous pouvez le supprimer à tout moment dans les réglages.',
    privacy: 'Confidentialité',
    'stored.title': 'Ce que nous conservons',
    'stored.body':
      'Sans compte, le serveur ne conserve rien sur vous. Une demande de code laisse une empreinte de votre e-mail et de votre adresse IP pendant environ deux heures, pour limiter les abus.\n\nAvec un compte : votre e-mail, votre pseudo, votre mascotte, votre réseau, vos sessions, vos signalements, messages, mercis et votes, les abus que vous signalez, vos blocages, vos alertes, vos notifications et votre jeu. Il n’y a ni publicité ni mesure d’audience.',
    'position.title': 'Votre position',
    'position.body':
      'Elle est envoyée au serveur pour trouver les arrêts, les départs et les itinéraires proches, sans être enregistrée. Elle n’est conservée que lorsque vous faites un signalement.\n\nPendant une alerte, la localisation garde l’application active quand l’écran est verrouillé. Cette position ne quitte pas le téléphone.',
    'public.title': 'Ce que voient les autres',
    'public.body':
      'Un signalement montre votre position exacte jusqu’à son expiration. Votre pseudo n’y figure que si vous étiez à moins de 100 m de l’arrêt.\n\nVotre pseudo et votre mascotte apparaissent sur vos messages, dans votre meute et dans les classements. Aucun voyageur ne voit votre e-mail, ni qui vous bloquez, ni les abus que vous signalez.',
    'retention.title': 'Durées de conservation',
    'retention.body':
      'La position d’un signalement est arrondie à environ 1 km, 30 jours après son expiration. Une alerte est effacée quelques heures après le départ, une notification après 90 jours, une session après 90 jours sans utilisation. Le reste est conservé tant que votre compte existe.',
    'processors.title': 'Services tiers',
    'processors.body':
      'Google Maps affiche le fond de carte, et reçoit donc la zone que vous regardez. Sentry reçoit les rapports de plantage, sans e-mail, position ni texte. Un serveur de messagerie transmet votre code de connexion.',
    'rights.title': 'Vos droits',
    'rights.body':
      'Dans les réglages, vous pouvez exporter vos données et supprimer votre compte. La suppression est immédiate. Vos signalements restent, sans votre nom ; vos messages et vos notes d’objets perdus sont effacés. Vos mises, mercis et votes restent comptés, sans lien avec vous.\n\nPour toute autre demande, utilisez « Nous contacter ». Vous pouvez aussi saisir la CNIL.',
    credits: 'Sources des données',
    'timetables.title': 'Horaires et info trafic',
    'timetables.body':
      'Données ouvertes publiées par Île-de-France Mobilités, TCL (Lyon), Tisséo (Toulouse), Ilévia (Lille), TBM (Bordeaux), Lignes d’Azur (Nice), TaM (Montpellier), STAR (Rennes), Astuce (Rouen) et Mistral (Toulon).\n\nElles restent leur propriété, sous leurs licences. Ce qui porte la mention « démo » est fictif.',
    'addresses.title': 'Adresses',
    'addresses.body': 'Base Adresse Nationale, sous Licence Ouverte.',
    'map.title': 'Fond de carte',
    'map.body': 'Google Maps.',
    'artwork.title': 'Police et icônes',
    'artwork.body':
      'IBM Plex Sans, sous SIL Open Font License. Material Design Icons, sous licence Apache 2.0.',
  },
  en: {
    terms: 'Terms of use',
    'service.title': 'The service',
    'service.body':
      'Pépin brings together riders’ reports, timetables and traffic information for ten networks. The app is independent of the operators. Its information is a guide only: a report can be wrong, a timetable can change, an alert can be late.\n\nA report reaches neither the operator nor the emergency services. In an emergency, call 112.',
    'conduct.title': 'What you post',
    'conduct.body':
      'Report what you see, where you are. You remain responsible for your text, and you allow Pépin to show it in the app.\n\nThe following are forbidden: false reports, advertising, insults, harassment, hateful or illegal content, and personal information about others.',
    'moderation.title': 'Moderation',
    'moderation.body':
      'You can flag abuse and block a rider from the menu of each post. A post flagged by three people is hidden until a moderator decides.\n\nA moderator can hide a post and suspend its author. A suspended account can no longer post, but can still export and delete its data. To appeal, use “Contact us” in the settings.',
    'game.title': 'The game and Premium',
    'game.body':
      'The game is free. Fleez and crowns cannot be bought or sold, and have no cash value.\n\nPremium is optional. It gives unlimited alerts and four mascots, and no advantage in the game.',
    'account.title': 'Your account',
    'account.body':
      'An account belongs to one person. You can delete it at any time in the settings.',
    privacy: 'Privacy',
    'stored.title': 'What we keep',
    'stored.body':
      'Without an account, the server keeps nothing about you. Asking for a code leaves a hash of your email and IP address for about two hours, to limit abuse.\n\nWith an account: your email, name, mascot, network and sessions, your reports, messages, thanks and votes, the abuse you flag, your blocks, alerts and notifications, and your game. There is no advertising and no analytics.',
    'position.title': 'Your position',
    'position.body':
      'It is sent to the server to find nearby stops, departures and routes, without being recorded. It is kept only when you send a report.\n\nDuring an alert, location keeps the app running while the screen is locked. That position never leaves the phone.',
    'public.title': 'What others see',
    'public.body':
      'A report shows your exact position until it expires. It carries your name only if you were within 100 m of the stop.\n\nYour name and mascot appear on your messages, in your pack and in the leaderboards. No rider sees your email, whom you block or what you flag.',
    'retention.title': 'How long we keep it',
    'retention.body':
      'A report’s position is rounded to about 1 km, 30 days after it expires. An alert is erased a few hours after the departure, a notification after 90 days, a session after 90 days without use. The rest is kept for as long as your account exists.',
    'processors.title': 'Third parties',
    'processors.body':
      'Google Maps draws the base map, and so receives the area you are looking at. Sentry receives crash reports, with no email, position or text. A mail server delivers your sign-in code.',
    'rights.title': 'Your rights',
    'rights.body':
      'In the settings, you can export your data and delete your account. Deletion is immediate. Your reports stay, without your name; your messages and lost-item notes are erased. Your stakes, thanks and votes still count, with no link to you.\n\nFor any other request, use “Contact us”. You can also complain to the CNIL, the French data protection authority.',
    credits: 'Data credits',
    'timetables.title': 'Timetables and traffic information',
    'timetables.body':
      'Open data from Île-de-France Mobilités, TCL (Lyon), Tisséo (Toulouse), Ilévia (Lille), TBM (Bordeaux), Lignes d’Azur (Nice), TaM (Montpellier), STAR (Rennes), Astuce (Rouen) and Mistral (Toulon).\n\nThey remain their property, under their licences. Anything marked “demo” is fictional.',
    'addresses.title': 'Addresses',
    'addresses.body': 'Base Adresse Nationale, under the Licence Ouverte.',
    'map.title': 'Base map',
    'map.body': 'Google Maps.',
    'artwork.title': 'Font and icons',
    'artwork.body':
      'IBM Plex Sans, under the SIL Open Font License. Material Design Icons, under the Apache License 2.0.',
  },
});
