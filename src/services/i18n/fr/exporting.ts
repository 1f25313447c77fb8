import type { Catalogue } from '../en';

export const exporting: Catalogue['exporting'] = {
  title: 'Exporter',
  print: 'Imprimer',
  share: 'Partager',
  format: 'Format',
  scope: 'Contenu à exporter',
  scopes: {
    range_one: 'Programme {{range}}',
    range_other: 'Programmes {{range}}',
    material: 'Ce profilé',
    project: 'Tout le projet',
  },
  formats: {
    report: 'PDF avec schémas',
    compact: 'PDF compact',
    csv: 'CSV',
    xml: 'XML',
    kiss: 'KISS',
    labels: 'Étiquettes',
    project: 'Projet',
  },
  descriptions: {
    csv: 'Une ligne par coupe',
    xml: 'Le plan et ses pièces',
    kiss: 'La liste de pièces',
    labels: 'Une par pièce, {{count}} par feuille',
    project: 'Pour un autre téléphone',
  },
  outOfDate: 'Plan périmé',
  outOfDateAdvice: 'Le projet a changé depuis le calcul. Le document l’indiquera.',
  tooManyCuts: 'Trop de coupes pour ce format',
  tooManyCutsAdvice:
    'Il en accepte {{maximum}} au plus et il y en a {{total}}. Exportez moins de programmes.',
  kiss: {
    title: 'KISS ne conserve pas tout',
    MARK_CHANGED_one: '{{count}} repère est raccourci ou réécrit\u00A0: {{example}}.',
    MARK_CHANGED_other: '{{count}} repères sont raccourcis ou réécrits, comme {{example}}.',
    MATERIAL_CHANGED_one: '{{count}} profilé ou nuance est réécrit\u00A0: {{example}}.',
    MATERIAL_CHANGED_other: '{{count}} profilés ou nuances sont réécrits, comme {{example}}.',
    LENGTH_ROUNDED_one: '{{count}} longueur est arrondie à 0,01\u00A0mm\u00A0: {{example}}.',
    LENGTH_ROUNDED_other: '{{count}} longueurs sont arrondies à 0,01\u00A0mm, comme {{example}}.',
    geometryOmitted: 'Les angles et les usinages sont omis.',
    gradeMissing: 'D’autres logiciels peuvent lire une nuance absente comme A36.',
  },
  saved: 'Enregistré\u00A0: {{name}}',
  sharingUnavailable: 'Le partage n’est pas disponible sur ce téléphone. Enregistrez le fichier.',
  failed: {
    print: 'Impossible d’imprimer. Vérifiez l’espace libre et réessayez.',
    save: 'Impossible d’enregistrer le fichier. Libérez de l’espace ou choisissez un autre dossier.',
    share: 'Impossible de partager. Vérifiez l’espace libre et réessayez.',
  },
};
