import type { Catalogue } from '../en';

export const settings: Catalogue['settings'] = {
  title: 'Paramètres',
  language: 'Langue',
  units: 'Unités',
  unitSystems: {
    MILLIMETRES: 'Millimètres',
    INCHES: 'Pouces',
    FEET_AND_INCHES: 'Pieds et pouces',
  },
  unitsHint: 'Changer d’unité ne modifie aucune longueur. ≈ signale une valeur arrondie à 1/16".',
  projection: 'Projection des dessins',
  projections: {
    EU: 'Européenne',
    US: 'Américaine',
  },
  projectionHints: {
    EU: 'Premier dièdre\u00A0: vue de dessus sous la vue de face',
    US: 'Troisième dièdre\u00A0: vue de dessus au-dessus de la vue de face',
  },
  newProjects: 'Valeurs des nouveaux projets',
  barLength: 'Longueur de barre',
  currency: 'Symbole monétaire',
  kerfTooWide: 'Saisissez moins que la longueur de barre',
  barTooShort: 'Saisissez plus que le trait de scie',
  data: 'Vos données',
  backUp: 'Tout sauvegarder',
  backUpHint: 'Projets, râtelier et paramètres dans un seul fichier',
  openFile: 'Ouvrir un fichier Kerfbar',
  openFileHint: 'Restaurer une sauvegarde ou ouvrir un projet d’un autre téléphone',
  privacy: 'Tout reste sur ce téléphone. Sans compte, sans publicité, sans limite.',
};
