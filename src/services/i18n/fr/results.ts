import type { Catalogue } from '../en';

export const results: Catalogue['results'] = {
  profiles: 'Profilés',
  orderList: 'Liste de commande',
  print: 'Imprimer',
  export: 'Exporter',
  addPieces: 'Ajouter des pièces',
  startCutting: 'Débiter',
  continueCutting: 'Reprendre',
  reviewCutting: 'Mode scie',
  changes_one: '{{count}} réglage',
  changes_other: '{{count}} réglages',

  menu: {
    pieces: 'Pièces',
    setup: 'Paramètres du débit',
    material: 'Stock et prix',
    algorithm: 'Autre algorithme',
    undo: 'Annuler la dernière modification',
  },

  noPlan: {
    title: 'Pas encore de plan',
    message_one: '{{count}} pièce en {{material}} attend le calcul.',
    message_other: '{{count}} pièces en {{material}} attendent le calcul.',
    calculate: 'Calculer',
  },

  summary: {
    barsOf_one: 'barre de {{length}}',
    barsOf_other: 'barres de {{length}}',
    barsTotalling_one: 'barre, {{length}}',
    barsTotalling_other: 'barres, {{length}}',
    efficiency: 'rendement',
    openBreakdown: 'Affiche le bilan matière',
    addWeight: 'Saisir le poids du profilé',
    addPrice: 'Saisir un prix pour voir le coût',
  },

  proof: {
    BARS: 'Minimum prouvé',
    LENGTH: 'Minimum de matière prouvé',
    forRemainder: '{{proof}} pour les pièces restantes',
    bestFound: 'Meilleur trouvé',
    excess: 'au plus {{amount}} au-dessus du minimum',
    allCut: 'Toutes les barres sont débitées',
    saved_one: '{{count}} barre de moins que Glouton',
    saved_other: '{{count}} barres de moins que Glouton',
    extra_one: '{{count}} barre de plus que Glouton',
    extra_other: '{{count}} barres de plus que Glouton',
    spent_one: '{{count}} barre de plus que Glouton, pour moins de réglages',
    spent_other: '{{count}} barres de plus que Glouton, pour moins de réglages',
  },

  breakdown: {
    title: 'Bilan matière',
    piecesMm: 'Pièces',
    rejectedMm: 'Pièces rebutées',
    kerfMm: 'Traits de scie',
    trimMm: 'Affranchissement',
    keepMm: 'Chutes à garder',
    scrapMm: 'Ferraille',
    note: 'La perte comprend tout sauf les pièces, y compris les chutes que vous gardez.',
  },

  fetch: {
    title: 'Barres à sortir',
    remainingTitle: 'Barres restant à sortir',
    newBars_one: 'Barre neuve',
    newBars_other: 'Barres neuves',
    fromRack: 'Du râtelier',
  },

  stale: {
    title: 'Ce plan n’est plus à jour',
    short: 'Plus à jour',
    reasons: {
      PIECE_CHANGED: 'Une pièce a changé.',
      PIECE_DELETED: 'Une pièce a été supprimée.',
      PIECE_LOCKED: 'Une pièce a été verrouillée.',
      QUANTITY_REDUCED: 'Une quantité a diminué.',
      SAW_CHANGED: 'Les paramètres de la scie ont changé.',
      STOCK_CHANGED: 'Le stock a changé.',
      REMNANT_UNAVAILABLE: 'Une chute du râtelier n’est plus disponible.',
    },
  },

  nearMiss: {
    title_one: 'En barres de {{length}}, {{count}} barre suffit',
    title_other: 'En barres de {{length}}, {{count}} barres suffisent',
    message: 'Les barres livrées sont souvent un peu plus longues. Mesurez d’abord les vôtres.',
    action: 'Recalculer avec {{length}}',
  },

  improvement: {
    action: 'Chercher encore',
    improved: 'Un meilleur plan a été trouvé',
    proved: 'Ce plan est désormais un minimum prouvé',
    unchanged: 'Pas de meilleur plan pour l’instant',
  },

  unplanned: {
    title: 'Hors du plan',
    AVAILABLE_one: '{{count}} pièce disponible',
    AVAILABLE_other: '{{count}} pièces disponibles',
    LOCKED_one: '{{count}} pièce verrouillée',
    LOCKED_other: '{{count}} pièces verrouillées',
    TOO_LONG_one: '{{count}} pièce trop longue',
    TOO_LONG_other: '{{count}} pièces trop longues',
    STOCK_EXHAUSTED_one: 'Stock épuisé pour {{count}} pièce',
    STOCK_EXHAUSTED_other: 'Stock épuisé pour {{count}} pièces',
    addToPlan: 'Ajouter au plan',
    addStock: 'Ajouter du stock',
  },

  search: {
    open: 'Rechercher dans le plan',
    close: 'Fermer la recherche',
    query: 'Repère ou longueur',
    from: 'De',
    to: 'À',
    fromLabel: 'Du programme',
    toLabel: 'Au programme',
    matches: '{{shown}} sur {{total}}',
    noMatch: 'Aucun programme ne correspond',
    noMatchAdvice_one:
      'Ce plan compte {{count}} programme. Vérifiez le numéro, le repère ou la longueur.',
    noMatchAdvice_other:
      'Ce plan compte {{count}} programmes. Vérifiez les numéros, le repère ou la longueur.',
    showAll: 'Afficher tous les programmes',
  },

  program: {
    offcuts: {
      NONE: 'Sans chute',
      SCRAP: 'Chute {{length}}',
      SCRAPPED: 'Ferraille {{length}}',
      KEEP: 'Garder {{length}}',
      KEPT: 'Gardée {{length}}',
    },
    newBar: 'Barre de {{length}}',
    remnant: '{{length}} du râtelier',
    barsCut_one: 'Barre débitée\u00A0: {{completed}} sur {{count}}',
    barsCut_other: 'Barres débitées\u00A0: {{completed}} sur {{count}}',
    nextCut: 'À suivre\u00A0: coupe {{number}} sur {{total}}',
    cuts_one: 'Coupe {{first}}',
    cuts_other: 'Coupes {{first}} à {{last}}',
    completed: 'déjà débité',
    rejections: {
      SPOILED: 'Rebutée',
      PIECE_CHANGED: 'Pièce modifiée',
    },
    openDrawing: 'Ouvre le dessin',
  },

  edit: {
    move: 'Déplacer une pièce',
    deleteBar: 'Supprimer une barre',
    deleteProgram: 'Supprimer le programme',
    released_one: '{{count}} pièce redevient disponible',
    released_other: '{{count}} pièces redeviennent disponibles',
    cutStays: 'Ce qui est déjà débité reste dans le plan.',
    barDeleted: 'Une barre du programme {{number}} supprimée',
    programDeleted: 'Programme {{number}} supprimé',
    moveSource: 'Depuis une barre du programme {{number}}',
    moveTargets: 'Barres où elle tient',
    offcutChange: 'Chute {{before}} → {{after}}',
    noTarget: 'Elle ne tient sur aucune autre barre',
    noTargetAdvice: 'Choisissez une pièce plus courte ou libérez de la place sur une autre barre.',
    showMore: 'Afficher plus',
    moved: 'Pièce {{name}} déplacée',
  },

  addition: {
    mode: 'Où les placer',
    modes: {
      FILL_OFFCUTS: 'Dans les chutes',
      NEW_BARS: 'Barres neuves',
    },
    modeHints: {
      FILL_OFFCUTS: 'Les chutes d’abord, puis des barres neuves pour le reste.',
      NEW_BARS: 'Les barres déjà prévues ne changent pas.',
    },
    pool: 'Pièces à ajouter',
    emptyPool: 'Aucune pièce en attente. Saisissez-en une ci-dessus.',
    selectAll: 'Tout cocher',
    selectNone: 'Tout décocher',
    typed: '{{name}} est dans la liste des pièces',
    submit_one: 'Ajouter {{count}} pièce au plan',
    submit_other: 'Ajouter {{count}} pièces au plan',
    resultTitle: 'Pièces placées',
    added_one: '{{count}} pièce ajoutée',
    added_other: '{{count}} pièces ajoutées',
    noNewBar: 'Aucune barre neuve n’est nécessaire.',
    newBars_one: 'Il faut {{count}} barre neuve.',
    newBars_other: 'Il faut {{count}} barres neuves.',
    destinations: {
      OFFCUT: 'Dans la chute',
      REMNANT: 'Du râtelier',
      NEW_BAR: 'Barre neuve',
    },
  },
};
