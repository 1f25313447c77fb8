import type { Catalogue } from '../en';

export const pieces: Catalogue['pieces'] = {
  title: 'Pièces',
  paste: 'Coller une liste',
  import: 'Importer des fichiers',
  calculate: 'Calculer',
  undoLastChange: 'Annuler la dernière modification',
  kerfSummary: 'trait {{kerf}}',
  empty: {
    title: 'Aucune pièce',
    message: 'Saisissez la première ci-dessous, collez une liste ou importez des fichiers.',
  },
  search: {
    label: 'Repère, longueur ou profilé',
    emptyTitle: 'Aucune pièce trouvée',
    emptyMessage: 'Essayez une partie d’un repère, une longueur ou un profilé.',
  },
  rowLimit: {
    title: 'La liste est pleine',
    message:
      'Un projet contient {{maximum}} lignes au plus. Supprimez-en ou créez un autre projet.',
  },

  entry: {
    add: 'Ajouter la pièce',
    material: 'Profilé et nuance',
    carriesOver: 'Pour cette ligne et les suivantes',
    notAdded: 'La ligne en cours de saisie n’est pas ajoutée, elle n’est donc pas comptée',
  },
  angles: {
    title: 'Angles de coupe',
    square: 'Coupes droites',
    hint: '0° pour une coupe droite. La longueur se mesure de pointe à pointe.',
    webStartDeg: 'Âme, début',
    webEndDeg: 'Âme, fin',
    flangeStartDeg: 'Aile, début',
    flangeEndDeg: 'Aile, fin',
    flange: 'aile {{angles}}',
  },

  row: {
    tooLong: 'Trop longue pour une barre de {{length}}',
    machining: 'Avec usinage',
    planned_one: '{{count}}\u00A0planifiée',
    planned_other: '{{count}}\u00A0planifiées',
    available_one: '{{count}}\u00A0disponible',
    available_other: '{{count}}\u00A0disponibles',
    cut_one: '{{count}}\u00A0débitée',
    cut_other: '{{count}}\u00A0débitées',
    lock: 'Verrouiller {{mark}}',
    unlock: 'Déverrouiller {{mark}}',
  },

  edit: {
    title: 'Modifier la pièce',
    lockHint: 'Reste dans la liste, hors du calcul',
    drawing: 'Dessin',
    alreadyCut_one: '{{count}} pièce est déjà débitée',
    alreadyCut_other: '{{count}} pièces sont déjà débitées',
    cutAgain: 'Avec cette modification, ce qui est débité passe en perte et sera replanifié.',
    surplus_one: '{{count}} pièce déjà débitée en trop',
    surplus_other: '{{count}} pièces déjà débitées en trop',
    unsaved: 'Enregistrer les modifications\u00A0?',
    discard: 'Abandonner',
  },

  selection: {
    start: 'Sélectionner des lignes',
    count_one: '{{count}} sélectionnée',
    count_other: '{{count}} sélectionnées',
    all: 'Tout sélectionner',
    none: 'Tout désélectionner',
    lock: 'Verrouiller',
    unlock: 'Déverrouiller',
  },
  changeMaterial: {
    title: 'Changer de profilé ou de nuance',
    sameSteel: 'Même acier, autre désignation',
    sameSteelHint: 'Conserve ce qui est débité, les barres et le prix',
    renamed: 'Renommé en {{material}}',
    mixed: 'Inchangé',
  },

  rows_one: '{{count}} ligne',
  rows_other: '{{count}} lignes',
  deletedMark: 'Pièce {{mark}} supprimée',
  deleted_one: '{{count}} ligne supprimée',
  deleted_other: '{{count}} lignes supprimées',
  changed_one: '{{count}} ligne modifiée',
  changed_other: '{{count}} lignes modifiées',
};
