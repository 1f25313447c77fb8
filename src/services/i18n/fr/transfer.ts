import type { Catalogue } from '../en';

export const transfer: Catalogue['transfer'] = {
  projects_one: '{{count}} projet',
  projects_other: '{{count}} projets',
  backupAdvice: 'Kerfbar ne garde aucune copie en ligne. Conservez ce fichier hors du téléphone.',
  leftOut_one: '{{count}} projet illisible est omis',
  leftOut_other: '{{count}} projets illisibles sont omis',
  tooLarge: 'Trop volumineux pour un seul fichier',
  tooLargeAdvice:
    'Partagez vos plus gros projets un par un, supprimez-les, puis relancez la sauvegarde.',
  chooseTitle: 'Choisissez un fichier .kerfbar',
  chooseMessage: 'Vous verrez son contenu avant toute modification sur ce téléphone.',
  chooseFile: 'Choisir un fichier',
  errorTitle: 'Impossible d’ouvrir ce fichier',
  errors: {
    NOT_KERFBAR:
      'Ce n’est pas un fichier Kerfbar. Pour une liste de pièces, utilisez «\u00A0Importer\u00A0» sur l’écran d’accueil.',
    TOO_LARGE: 'Il dépasse {{limit}}\u00A0Mo.',
    DAMAGED: 'Il est endommagé ou incomplet. Demandez un nouvel envoi.',
    NEWER_VERSION:
      'Il provient d’une version plus récente de Kerfbar. Mettez l’application à jour, puis rouvrez-le.',
    READ_FAILED:
      'Le téléphone n’a pas pu le lire. Enregistrez-le sur le téléphone, puis choisissez-le ici.',
  },
  statuses: {
    NEW: 'Nouveau',
    IDENTICAL: 'Déjà présent',
    DIFFERENT: 'Différent',
  },
  resolutions: {
    KEEP_BOTH: 'Garder les deux',
    REPLACE: 'Remplacer par celui du fichier',
    SKIP: 'Garder celui du téléphone',
  },
  losesProgress: 'Des pièces déjà débitées sur ce téléphone redeviendraient à débiter',
  copyName: '{{name}} (copie)',
  addRemnants_one: 'Ajouter {{count}} chute au râtelier',
  addRemnants_other: 'Ajouter {{count}} chutes au râtelier',
  replaceSettings: 'Utiliser les paramètres du fichier',
  replaceSettingsHint: 'Langue, unités, valeurs par défaut et barres mémorisées',
  confirm: 'Ajouter au téléphone',
  opened: 'Fichier ajouté au téléphone',
};
