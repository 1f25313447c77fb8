import type { Catalogue } from '../en';

export const demo: Catalogue['demo'] = {
  watch: 'Voir la démo',
  title: 'Kerfbar en 45 secondes',
  subtitle: 'De la liste de débit à la scie',
  noConnection: 'Pas de connexion',
  failed: 'Impossible de lire la démo',
  failedHint: '« Voir l’exemple », à l’accueil, montre la même affaire.',
};
