import type { Catalogue } from '../en';

export const setup: Catalogue['setup'] = {
  title: 'Données du projet',
  step: 'Étape {{number}} sur 3',
  next: 'Suivant',
  projectName: 'Nom du projet',
  example: 'ex. {{example}}',

  barAndSaw: 'Barre et scie',
  stockLength: 'Longueur de barre',
  numberedLength: 'Longueur {{number}}',
  barCount: 'Barres',
  numberedBarCount: 'Barres de la longueur {{number}}',
  barCountHint: 'Laissez «\u00A0Barres\u00A0» vide si vous pouvez en commander à volonté.',
  addLength: 'Ajouter une longueur ou limiter les barres',
  removeLength: 'Retirer la longueur {{number}}',
  rememberedStock: 'Dernières barres en {{profile}}',
  useRememberedStock: 'Utiliser',
  clampAndOffcuts: 'Pince et chutes',
  clampHint: 'Laissée au bout de chaque barre, pour le serrage.',
  minRemnant: 'Chute minimale à garder',
  minRemnantHint: 'Les chutes plus courtes vont à la ferraille.',
  usesInventory: 'Utiliser les chutes du râtelier',

  weightAndCost: 'Poids et coût (facultatif)',
  weightPerMetre: 'Poids au mètre',
  weightPerFoot: 'Poids au pied',
  price: 'Prix',
  weightSources: {
    TYPED: 'Poids saisi, pour ce profilé seulement',
    IMPORTED: 'Poids lu dans les fichiers importés',
    TABLE: 'Poids tiré du catalogue des {{family}}',
    DIMENSIONS: 'Poids calculé d’après les dimensions, pour l’acier',
    DESIGNATION: 'Poids lu dans la désignation du profilé',
    NONE: 'Saisissez un poids pour obtenir le poids total et le coût',
  },

  materialTitle: 'Barres et prix',
  useJobStock: 'Utiliser les barres du projet\u00A0: {{stock}}',
  followsJobStock:
    'Ce sont les barres du projet. Une modification ici ne vaut que pour ce profilé.',
  ownStock_one: 'Ce profilé a ses propres barres\u00A0:',
  ownStock_other: 'Ces {{count}} profilés ont leurs propres barres\u00A0:',
  ownPrice_one: 'Ce profilé a son propre prix\u00A0:',
  ownPrice_other: 'Ces {{count}} profilés ont leur propre prix\u00A0:',
  ownWeight_one: 'Ce profilé a son propre poids\u00A0:',
  ownWeight_other: 'Ces {{count}} profilés ont leur propre poids\u00A0:',
  newPiecesOnly:
    'Le profilé et la nuance valent pour les prochaines pièces saisies. Celles de la liste gardent les leurs.',
  applyToPieces: 'Passer les pièces de la liste en {{material}}',
  materialMissing: 'Ce profilé n’est plus dans le projet',

  errors: {
    duplicateLength: 'Déjà dans la liste. Saisissez une autre longueur',
    barTooShort: 'Saisissez plus que les {{minimum}} pris par la scie',
    allowanceTooLong: 'Saisissez moins de {{maximum}}, sinon il ne reste rien à débiter',
  },
};
