import type { Catalogue } from '../en';

export const calculation: Catalogue['calculation'] = {
  allProfiles: 'Tous les profilés',
  lengths_one: '{{count}} longueur',
  lengths_other: '{{count}} longueurs',
  barsOfLength: 'barres de {{length}}',
  stockLengths_one: '{{count}} longueur de barre',
  stockLengths_other: '{{count}} longueurs de barre',
  planReplaced_one: 'Plan recalculé',
  planReplaced_other: '{{count}} plans recalculés',

  profileChoice: {
    title: 'Quel profilé\u00A0?',
    subtitle: 'Chaque profilé a son propre plan.',
  },

  empty: {
    title: 'Aucune pièce à planifier',
    message: 'Ajoutez des pièces, déverrouillez-en ou raccourcissez celles qui sont trop longues.',
    action: 'Voir les pièces',
  },

  algorithm: {
    title: 'Algorithme',
    step: 'Étape 3 sur 3',
    recommended: 'Conseillé',
    goal: 'Objectif',
    run: 'Lancer',
  },

  descriptions: {
    OPTIMIZED_PLUS: 'Le minimum de barres, puis le meilleur plan selon l’objectif',
    OPTIMIZED: 'Le minimum de barres, rapidement',
    GROUPED: 'Débite chaque repère en série',
    HYBRID: 'La pièce la plus longue, puis le meilleur remplissage',
    KNAPSACK: 'Remplit chaque barre au maximum',
    GREEDY: 'Les plus longues d’abord, comme à la main',
  },

  progress: {
    label: 'Avancement du calcul',
    titles: {
      START: 'Calcul en cours…',
      BARS: 'Économie de barres…',
      LENGTH: 'Économie de matière…',
      WASTE: 'Regroupement des chutes…',
      CHANGES: 'Réduction des programmes…',
    },
    position: 'profilé {{number}} sur {{total}}',
    best: 'Meilleur plan',
    bound: 'Pas moins de',
    programs: 'Programmes',
    usePlan: 'Garder ce plan',
  },

  compare: {
    title: 'Comparer',
    open: 'Comparer les algorithmes',
    columns: {
      barCount: 'Barres',
      stockMm: 'Matière',
      programCount: 'Progr.',
      changeCount: 'Réglages',
      longestOffcutMm: 'Chute maxi',
    },
    best: 'Meilleure valeur',
    waiting: 'En attente',
    omitted_one: 'Laisse {{count}} pièce de côté',
    omitted_other: 'Laisse {{count}} pièces de côté',
    use: 'Utiliser {{algorithm}}',
  },
};
