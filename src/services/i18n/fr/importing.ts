import type { Catalogue } from '../en';

export const importing: Catalogue['importing'] = {
  title: 'Importer des fichiers',
  intoProject: 'Dans {{name}}',
  intoNewProject: 'Dans un nouveau projet',
  start: {
    title: 'Importez une liste de pièces',
    message:
      'DSTV, KISS, BTL, XML, CSV ou Excel. Choisissez plusieurs fichiers à la fois ou un ZIP.',
  },
  sources: {
    files: {
      label: 'Choisir des fichiers',
      description: 'Un, plusieurs ou un ZIP',
    },
    directory: {
      label: 'Choisir un dossier',
      description: 'Tout un export, avec ses sous-dossiers',
    },
    clipboard: {
      label: 'Coller des lignes',
      description: 'Copiées d’un tableur ou d’un message',
    },
  },
  addMore: 'Ajouter des fichiers',
  chooseOthers: 'Choisir d’autres fichiers',
  pastedRows: 'Lignes collées',
  clipboardEmpty: 'Rien à coller. Copiez d’abord les lignes.',
  openFailed: 'Impossible d’ouvrir les fichiers. Réessayez.',
  progress: {
    title_one: 'Lecture du fichier',
    title_other: 'Lecture des fichiers',
    total: 'sur {{fileCount}}',
  },

  summary: {
    share: '{{readCount}} sur {{fileCount}}',
    files_one: 'fichier lu',
    files_other: 'fichiers lus',
    pieces_one: 'pièce',
    pieces_other: 'pièces',
    profiles_one: 'profilé',
    profiles_other: 'profilés',
    NEW_one: '{{count}} nouvelle ligne',
    NEW_other: '{{count}} nouvelles lignes',
    CHANGED_one: '{{count}} modifiée',
    CHANGED_other: '{{count}} modifiées',
    UNCHANGED_one: '{{count}} inchangée',
    UNCHANGED_other: '{{count}} inchangées',
  },
  sections: {
    problems: 'À vérifier',
    changed: 'Modifiées',
    unchanged: 'Déjà dans le projet',
    plates: 'Tôles découpées',
    ready: 'Prêts',
    ignored: 'Ignorés',
  },
  platesNote: 'Elles ne se débitent pas dans une barre et sont importées verrouillées.',
  holes_one: '{{count}}\u00A0trou',
  holes_other: '{{count}}\u00A0trous',
  machined: 'Avec usinage',
  more: 'et {{hiddenCount}} de plus',
  include: 'Inclure',
  includeFile: 'Inclure ce fichier',
  leaveOut: 'Exclure',
  leftOut: 'Exclu',
  undecided: {
    title_one: 'Inclure ce fichier\u00A0?',
    title_other: 'Inclure ces {{count}} fichiers\u00A0?',
    include_one: 'Inclure le fichier',
    include_other: 'Tout inclure',
    leaveOut_one: 'Exclure le fichier',
    leaveOut_other: 'Tout exclure',
  },

  checkColumns: 'Vérifier les colonnes',
  columns: {
    number: 'Colonne {{number}}',
    role: 'La colonne {{number}} contient',
    unused: 'Ignorée',
    unit: 'Longueurs en',
    decimalMark: '«\u00A0{{value}}\u00A0» signifie',
    preview: 'Aperçu des premières lignes',
    lengthRequired: 'Touchez la colonne des longueurs, puis «\u00A0Longueur\u00A0».',
    apply: 'Utiliser ces colonnes',
  },

  changes: {
    value: '{{field}} {{before}} → {{after}}',
    angles: 'Les angles de coupe diffèrent',
    machining: 'L’usinage diffère',
    noMachining: 'La ligne importée n’a pas d’usinage',
  },
  actionFor: 'Que faire de {{mark}}',
  actions: {
    REPLACE: 'Remplacer',
    ADD: 'Garder les deux',
    SKIP: 'Ignorer',
  },
  identical: {
    title_one: 'Rajouter {{count}} ligne identique',
    title_other: 'Rajouter {{count}} lignes identiques',
    message: 'Ne cochez que pour débiter deux fois les mêmes pièces.',
  },

  add_one: 'Ajouter {{count}} pièce',
  add_other: 'Ajouter {{count}} pièces',
  replace_one: 'Remplacer\u00A0{{count}}\u00A0ligne',
  replace_other: 'Remplacer\u00A0{{count}}\u00A0lignes',
  nothingToAdd: 'Rien à ajouter',
  filesLeftOut_one: '{{count}} fichier est exclu',
  filesLeftOut_other: '{{count}} fichiers sont exclus',
  projectFull:
    'Un projet contient {{limit}} lignes au plus et il y en a {{excessCount}} de trop. Excluez un fichier.',
  added_one: '{{count}} pièce ajoutée',
  added_other: '{{count}} pièces ajoutées',
  replaced_one: '{{count}} ligne remplacée',
  replaced_other: '{{count}} lignes remplacées',

  lineError: 'Ligne {{line}}\u00A0: {{cause}}.',
  lineLeftOut: 'Ligne {{line}} exclue\u00A0: {{cause}}',
  rowCauses: {
    MISSING_LENGTH: 'il manque la longueur',
    INVALID_LENGTH: '«\u00A0{{value}}\u00A0» n’est pas une longueur',
    LENGTH_TOO_LARGE: 'la longueur «\u00A0{{value}}\u00A0» dépasse {{limit}}\u00A0m',
    INVALID_QUANTITY:
      'la quantité «\u00A0{{value}}\u00A0» n’est pas un nombre entier de 1 à {{limit}}',
    INVALID_NUMBER: '«\u00A0{{value}}\u00A0» n’est pas un nombre tel que 12.5',
    INVALID_FIELD: '«\u00A0{{value}}\u00A0» manque ou est hors limites',
    UNKNOWN_UNIT: 'l’unité de longueur «\u00A0{{value}}\u00A0» est inconnue',
    TOO_FEW_FIELDS: 'il manque des valeurs',
    TOO_MANY_FIELDS: 'une virgule de trop, peut-être décimale, décale les colonnes',
    REJECTED_CUT: 'c’est une pièce rebutée',
    TOTAL_ROW: 'c’est le total des lignes précédentes',
  },
  issues: {
    LENGTH_CONTRADICTION: 'Serait débitée à {{header}}, mais son contour mesure {{outline}}',
    ANGLE_CONTRADICTION: 'Une coupe serait faite à {{header}}, mais le contour indique {{outline}}',
    MOSTLY_UNREADABLE: 'La plupart des lignes sont illisibles\u00A0: {{count}} exclues',
    DUPLICATE_FILE: 'Mêmes pièces que {{value}}',

    AMBIGUOUS_COLUMNS: 'Le contenu des colonnes est incertain.',
    AMBIGUOUS_UNIT: 'Ligne {{line}}\u00A0: l’unité de «\u00A0{{value}}\u00A0» est incertaine.',
    AMBIGUOUS_NUMBER:
      'Ligne {{line}}\u00A0: dans «\u00A0{{value}}\u00A0», le séparateur peut être décimal ou de milliers.',

    MISSING_QUANTITY_one: '{{count}} ligne n’a pas de quantité et compte pour 1',
    MISSING_QUANTITY_other: '{{count}} lignes n’ont pas de quantité et comptent chacune pour 1',
    MISSING_PROFILE_one: '{{count}} ligne n’a pas de profilé',
    MISSING_PROFILE_other: '{{count}} lignes n’ont pas de profilé',
    PROFILE_FROM_GROUP_one: '{{count}} ligne reprend le profilé indiqué au-dessus',
    PROFILE_FROM_GROUP_other: '{{count}} lignes reprennent le profilé indiqué au-dessus',
    ANGLES_NOT_READ_one:
      'Les angles de {{count}} ligne sont ignorés\u00A0; saisissez-les sur la pièce',
    ANGLES_NOT_READ_other:
      'Les angles de {{count}} lignes sont ignorés\u00A0; saisissez-les sur les pièces',
    MISSING_END: 'Le fichier n’a pas de marque de fin et peut être tronqué',
    UNKNOWN_PROFILE_CODE:
      'Ligne {{line}}\u00A0: le type de section «\u00A0{{value}}\u00A0» est inconnu',
    UNREADABLE_MACHINING: 'Ligne {{line}}\u00A0: cet usinage est illisible',
    MACHINING_NOT_KEPT_one: '{{count}} usinage ne sera pas dessiné',
    MACHINING_NOT_KEPT_other: '{{count}} usinages ne seront pas dessinés',
    HOLES_PROJECTED_one:
      '{{count}} trou sur un plan incliné est dessiné sur la face la plus proche',
    HOLES_PROJECTED_other:
      '{{count}} trous sur des plans inclinés sont dessinés sur la face la plus proche',
    FASTENERS_SKIPPED_one: '{{count}} ligne de boulonnerie ignorée',
    FASTENERS_SKIPPED_other: '{{count}} lignes de boulonnerie ignorées',
    SHAPED_PLATE: 'Tôle découpée, importée verrouillée',
    PLATES_LOCKED_one:
      '{{count}} tôle est importée verrouillée, car le fichier n’en donne pas la forme',
    PLATES_LOCKED_other:
      '{{count}} tôles sont importées verrouillées, car le fichier n’en donne pas la forme',
    ASSEMBLY_MULTIPLIED:
      'Ligne {{line}}\u00A0: les pièces de l’assemblage {{value}} sont multipliées par {{count}}',
    ASSEMBLY_NOT_MULTIPLIED:
      'Ligne {{line}}\u00A0: l’assemblage {{value}} est fabriqué {{count}} fois\u00A0; ses quantités sont lues comme des totaux',
    ASSUMED_MILLIMETRES: 'Longueurs courtes et sans unité, lues en mm',
    READ_AS_DECIMAL: 'Ligne {{line}}\u00A0: «\u00A0{{value}}\u00A0» est lu avec des décimales',
    READ_AS_THOUSANDS:
      'Ligne {{line}}\u00A0: «\u00A0{{value}}\u00A0» est lu avec un séparateur de milliers',
    UNREADABLE_CHARACTERS_one:
      '{{count}} ligne a des lettres illisibles\u00A0; enregistrez le fichier en UTF-8',
    UNREADABLE_CHARACTERS_other:
      '{{count}} lignes ont des lettres illisibles\u00A0; enregistrez le fichier en UTF-8',

    EMPTY_FILE: 'Le fichier est vide. Exportez-le à nouveau.',
    READ_FAILED: 'Impossible d’ouvrir le fichier. Choisissez-le à nouveau.',
    UNKNOWN_FORMAT: 'Ce n’est pas une liste de pièces en DSTV, KISS, BTL, XML, CSV ou XLSX.',
    DRAWING_FILE: 'Un dessin ou un modèle, pas une liste de pièces.',
    PROJECT_FILE:
      'C’est un projet Kerfbar. Ouvrez-le dans les Paramètres, avec «\u00A0Ouvrir un fichier Kerfbar\u00A0».',
    UNSUPPORTED_WORKBOOK:
      'Ce classeur a un autre format ou un mot de passe. Enregistrez-le en XLSX ou CSV.',
    DSTV_XML: 'Le DSTV XML n’est pas pris en charge. Exportez les pièces en .nc1.',
    NO_PIECES: 'Le fichier ne contient aucune pièce à débiter.',
    NO_LENGTH_COLUMN: 'Aucun en-tête de colonne ne désigne la longueur.',
    UNCLOSED_QUOTE: 'Ligne {{line}}\u00A0: un guillemet n’est pas fermé.',
    NOT_DSTV: 'Ce n’est pas un fichier DSTV\u00A0: il manque la ligne ST.',
    TRUNCATED_HEADER:
      'Le fichier s’arrête à la ligne {{line}}, dans son en-tête. Exportez-le à nouveau.',
    INVALID_PROFILE_CODE:
      'La ligne {{line}} devrait être le type de section, mais contient «\u00A0{{value}}\u00A0». L’en-tête a une ligne de trop ou de moins.',
    MISSING_SCALE_UNIT:
      'Sans ligne SCALEUNIT, les longueurs sont inconnues. Exportez le fichier à nouveau.',
    MALFORMED_XML: 'Le XML est endommagé ou s’arrête à la ligne {{line}}. Exportez-le à nouveau.',
    XML_ENTITIES:
      'Le XML définit ses propres entités, qui ne sont pas lues. Exportez-le sans elles.',
    DAMAGED_ARCHIVE: 'Le fichier est endommagé, incomplet ou protégé par un mot de passe.',
    DAMAGED_WORKBOOK: 'Le classeur est endommagé. Enregistrez-le à nouveau en XLSX ou CSV.',
    NESTED_ARCHIVE: 'Ce ZIP est imbriqué dans trop d’autres. Décompressez-le d’abord.',
    FILE_TOO_LARGE: 'Le fichier dépasse {{limit}}\u00A0Mo. Exportez-le en plusieurs parties.',
    ARCHIVE_TOO_LARGE:
      'Décompressé, il dépasse {{limit}}\u00A0Mo. N’y gardez que les listes de pièces.',
    TOO_MANY_FILES: 'Il y a plus de {{limit}} fichiers. Importez-les en plusieurs fois.',
    TOO_MANY_ROWS: 'Il y a plus de {{limit}} lignes, le maximum d’un projet. Divisez la liste.',
  },
};
