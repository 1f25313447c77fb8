import type { Catalogue } from '../en';

export const demo: Catalogue['demo'] = {
  watch: 'Voir la démo',
  title: 'Kerfbar en 45 secondes',
  subtitle: 'De la liste de pièces à la scie',
  noConnection: 'Pas de connexion',
  failed: 'Impossible de lire la démo',
  failedHint: '«\u00A0Voir l’exemple\u00A0», sur l’écran d’accueil, montre le même projet.',
};
